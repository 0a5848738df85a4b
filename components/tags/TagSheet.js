import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import Plus from "lucide-react-native/icons/plus";
import { counted } from "../../domain/text";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTagPicker } from "../../hooks/tags/useTagPicker";
import { tagUsesQuery } from "../../storage/tags";
import { Chip, Chips, Sheet, Text, TextField } from "../ui";

export function TagSheet({ entry, onClose }) {
  const tags = useLiveQuery(tagUsesQuery);
  return (
    <Sheet tall title="Tags" onClose={onClose}>
      {tags && <TagPicker entry={entry} tags={tags} />}
    </Sheet>
  );
}

function TagPicker({ entry, tags }) {
  const picker = useTagPicker(entry, tags);
  return (
    <>
      <TextField
        as={BottomSheetTextInput}
        label="Find or create a tag"
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        value={picker.text}
        error={picker.error}
        onChange={picker.setText}
        onSubmitEditing={picker.addTyped}
      />
      <Chips>
        {picker.offered.map(({ id, name, color }) => (
          <Chip
            key={id}
            dot={color}
            title={name}
            checked={entry.tagIds.includes(id)}
            onPress={() => picker.toggle(id)}
          />
        ))}
        {picker.newName && (
          <Chip icon={Plus} title={`Create “${picker.newName}”`} onPress={picker.addTyped} />
        )}
      </Chips>
      {tags.length === 0 && picker.text === "" && (
        <Text tone="muted">
          Name who or what was in your day, such as family, work or swimming. Stats will show which
          tags go with your better days.
        </Text>
      )}
      {picker.hiddenCount > 0 && (
        <Text variant="caption" tone="muted">
          Type to find {counted(picker.hiddenCount, "more tag")}.
        </Text>
      )}
    </>
  );
}
