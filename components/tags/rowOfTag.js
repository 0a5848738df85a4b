import Tag from "lucide-react-native/icons/tag";
import { usesText } from "../../domain/entries/words";
import { IconTile } from "../ui";

/** The props of a Row that names a tag and says how much it is used. */
export const rowOfTag = ({ name, color, uses }) => ({
  lead: <IconTile icon={Tag} color={color} size={36} />,
  title: name,
  detail: usesText(uses),
});
