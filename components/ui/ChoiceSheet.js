import Check from "lucide-react-native/icons/check";
import { Icon } from "./Icon";
import { Row, Rows } from "./Rows";
import { Sheet } from "./Sheet";

/** Picks one of `options` and closes. An option is a `value` with the props of its Row. */
export function ChoiceSheet({ title, options, value, onChange, onClose }) {
  function choose(choice) {
    onClose();
    onChange(choice);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Rows role="radiogroup" aria-label={title}>
        {options.map(({ value: choice, ...row }) => (
          <Row
            key={choice}
            {...row}
            role="radio"
            aria-checked={choice === value}
            end={choice === value && <Icon glyph={Check} />}
            onPress={() => choose(choice)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
