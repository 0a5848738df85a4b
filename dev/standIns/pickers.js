// The system's pickers draw nothing in a browser, so the browser's own take their place.
import { font, radius, space } from "../../design";
import { isDate } from "../../domain/days";

export function DatePicker({ value, earliest, latest, theme, onChange }) {
  const isAllowed = (date) => isDate(date) && date >= earliest && date <= latest;
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      min={earliest}
      max={latest}
      onChange={({ target }) => isAllowed(target.value) && onChange(target.value)}
      style={styleFor(theme)}
    />
  );
}

export function TimePicker({ value, theme, onChange }) {
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={styleFor(theme)}
    />
  );
}

const styleFor = ({ scheme, colors }) => ({
  background: colors.well,
  border: "none",
  borderRadius: radius.md,
  color: colors.text,
  colorScheme: scheme,
  font: `24px ${font.semibold}`,
  margin: `0 ${space.lg}px`,
  padding: space.base,
});
