import { changeSettings } from "../../actions/settings";
import { useSetting } from "../../context/journal";
import { usePerform } from "../../hooks/usePerform";
import { Segments } from "../ui";

const CHOICES = [
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
  { value: "system", label: "System" },
];

export function ThemeSegments() {
  const perform = usePerform();
  return (
    <Segments
      choice
      label="Theme"
      options={CHOICES}
      value={useSetting("theme")}
      onChange={(theme) => perform(changeSettings, { theme })}
    />
  );
}
