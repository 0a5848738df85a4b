import Lightbulb from "lucide-react-native/icons/lightbulb";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { PROMPTS, PROMPT_KINDS } from "../../constants/prompts";
import { Icon, RoundButton, Row, Rows, Segments, Sheet } from "../ui";

/** Opens the prompt picker. */
export function PromptButton({ onPick }) {
  const [isPicking, setIsPicking] = useState(false);
  const [kind, setKind] = useState(PROMPT_KINDS[0].value);

  function pick(prompt) {
    setIsPicking(false);
    onPick(prompt);
  }

  return (
    <>
      <RoundButton bare icon={Lightbulb} label="Add a prompt" onPress={() => setIsPicking(true)} />
      {isPicking && (
        <Sheet
          tall
          title="Prompts"
          subtitle="Pick one to add as a heading"
          onClose={() => setIsPicking(false)}
        >
          <Segments label="Kind of prompt" options={PROMPT_KINDS} value={kind} onChange={setKind} />
          <Rows>
            {PROMPTS.filter((prompt) => prompt.kind === kind).map((prompt) => (
              <Row
                key={prompt.id}
                title={prompt.text}
                end={<Icon glyph={Plus} size={18} tone="muted" />}
                onPress={() => pick(prompt)}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
