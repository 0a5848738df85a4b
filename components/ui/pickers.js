import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAppearance } from "../../context/appearance";
import { useDateFormats, usePorts } from "../../context/journal";
import { space } from "../../design";
import { FIRST_DATE, LAST_DATE } from "../../domain/days";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Row } from "./Rows";

/** Picks a date from `earliest` to `latest`. With `clearTitle`, a button picks null. */
export function DateDialog({ earliest = FIRST_DATE, latest = LAST_DATE, ...rest }) {
  return <PickerDialog Picker={usePorts().DatePicker} bounds={{ earliest, latest }} {...rest} />;
}

/** A row that shows a date, or `emptyText`, and opens the picker on it or on `suggested`. */
export function DateRow(props) {
  return <PickerRow Picking={DateDialog} spell={useDateFormats().mediumWithYear} {...props} />;
}

/** The same for a time, as "HH:mm". */
export function TimeRow(props) {
  return <PickerRow Picking={TimeDialog} spell={useDateFormats().time} {...props} />;
}

function TimeDialog(props) {
  return <PickerDialog Picker={usePorts().TimePicker} {...props} />;
}

function PickerRow({
  Picking,
  spell,
  icon,
  detail,
  value,
  suggested,
  emptyText,
  clearTitle,
  ...rest
}) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={rest.title}
        detail={detail}
        value={value ? spell(value) : emptyText}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Picking
          value={value ?? suggested}
          clearTitle={value && clearTitle}
          onClose={() => setIsPicking(false)}
          {...rest}
        />
      )}
    </>
  );
}

function PickerDialog({ Picker, bounds, title, value, clearTitle, onChange, onClose }) {
  const theme = useAppearance();
  const [picked, setPicked] = useState(value);

  function choose(choice) {
    onClose();
    onChange(choice);
  }

  return (
    <Dialog
      title={title}
      action={{ title: "Done", onPress: () => choose(picked) }}
      onClose={onClose}
    >
      <View style={styles.wide}>
        <Picker {...bounds} value={picked} theme={theme} onChange={setPicked} />
      </View>
      {clearTitle && <Button kind="quiet" title={clearTitle} onPress={() => choose(null)} />}
    </Dialog>
  );
}

// The system's pickers bring their own padding, and need all the width of a small phone.
const styles = StyleSheet.create({ wide: { marginHorizontal: -space.lg } });
