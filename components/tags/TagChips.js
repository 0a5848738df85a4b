import { openDays } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { tagsQuery } from "../../storage/tags";
import { Chip, Chips } from "../ui";

const openDaysOf = (tagId) => openDays({ tagId });

/** A day's tags, each opening its days unless given `onPress`. Children are chips that follow. */
export function TagChips({ tagIds, onPress = openDaysOf, children }) {
  const known = useLiveQuery(tagsQuery) ?? [];
  const tags = tagIds.flatMap((tagId) => known.find(({ id }) => id === tagId) ?? []);
  if (tags.length === 0 && !children) return null;

  return (
    <Chips>
      {tags.map(({ id, name, color }) => (
        <Chip key={id} dot={color} title={name} onPress={() => onPress(id)} />
      ))}
      {children}
    </Chips>
  );
}
