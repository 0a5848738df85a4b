import Tag from "lucide-react-native/icons/tag";
import { subjectKey } from "../../domain/stats/subjects";
import { glyphFor } from "../habits";
import { Icon } from "../ui";

/** Every habit and tag, as the options of a ChoiceSheet. */
export const subjectOptionsOf = (histories = [], tags = []) => [
  ...histories.map(({ habit }) => optionOf("habit", habit, glyphFor(habit.icon))),
  ...tags.map((tag) => optionOf("tag", tag, Tag)),
];

const optionOf = (kind, { id, name, color }, glyph) => ({
  value: subjectKey(kind, id),
  title: name,
  accessibilityHint: kind,
  lead: <Icon glyph={glyph} color={color} />,
});
