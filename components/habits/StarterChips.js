import Check from "lucide-react-native/icons/check";
import { Chip } from "../ui";
import { glyphFor } from "./glyphs";

/** A chip for each starter habit. With a list of `chosen` ones, they are checkboxes. */
export function StarterChips({ starters, chosen, onPress }) {
  return starters.map((starter) => {
    const checked = chosen?.includes(starter);
    return (
      <Chip
        key={starter.name}
        title={starter.name}
        icon={checked ? Check : glyphFor(starter.icon)}
        iconColor={starter.color}
        checked={checked}
        onPress={() => onPress(starter)}
      />
    );
  });
}
