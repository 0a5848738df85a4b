import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { foundByName } from "../../domain/text";
import { FindBox } from "./FindBox";
import { Icon } from "./Icon";
import { Row, Rows } from "./Rows";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

const MOST_LISTED = 40;

/**
 * Picks one of `options` and closes. An option is a `value` with the props of its Row. More than
 * can be listed are found by typing.
 */
export function ChoiceSheet({ title, options, value, onChange, onClose }) {
  const isLong = options.length > MOST_LISTED;
  const List = isLong ? FindableChoices : Choices;

  function choose(choice) {
    onClose();
    onChange(choice);
  }

  return (
    <Sheet title={title} tall={isLong} onClose={onClose}>
      <List label={title} options={options} value={value} onChoose={choose} />
    </Sheet>
  );
}

function Choices({ label, options, note, value, onChoose }) {
  return (
    <Rows role="radiogroup" aria-label={label} note={note}>
      {options.map(({ value: choice, ...row }) => (
        <Row
          key={choice}
          {...row}
          role="radio"
          aria-checked={choice === value}
          end={choice === value && <Icon glyph={Check} />}
          onPress={() => onChoose(choice)}
        />
      ))}
    </Rows>
  );
}

function FindableChoices({ options, ...list }) {
  const [typed, setTyped] = useState("");
  const found = foundByName(options, typed, ({ title }) => title);
  const unlisted = found.length - MOST_LISTED;
  return (
    <>
      <FindBox as={BottomSheetTextInput} label="Find by name" value={typed} onChange={setTyped} />
      {found.length > 0 ? (
        <Choices
          {...list}
          options={found.slice(0, MOST_LISTED)}
          note={unlisted > 0 && `Type a name to find one of the other ${unlisted}.`}
        />
      ) : (
        <Text tone="second" centered>
          Nothing has that name.
        </Text>
      )}
    </>
  );
}
