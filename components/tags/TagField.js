import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Chip } from "../ui";
import { TagChips } from "./TagChips";
import { TagSheet } from "./TagSheet";

/** The editor's tags. Any of its chips opens the picker. */
export function TagField({ entry }) {
  const [isPicking, setIsPicking] = useState(false);
  const pick = () => setIsPicking(true);
  return (
    <>
      <TagChips tagIds={entry.tagIds} onPress={pick}>
        <Chip icon={Plus} title="Tag" accessibilityHint="Adds a tag" onPress={pick} />
      </TagChips>
      {isPicking && <TagSheet entry={entry} onClose={() => setIsPicking(false)} />}
    </>
  );
}
