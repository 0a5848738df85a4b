import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { ChoiceSheet, TextButton } from "../ui";

/** A few `words` that open a ChoiceSheet. Without any, it shows the chosen option's title. */
export function ChoiceButton({ words, ...sheet }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        title={words ?? sheet.options.find(({ value }) => value === sheet.value).title}
        icon={ChevronDown}
        accessibilityHint={sheet.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </>
  );
}
