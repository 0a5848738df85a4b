import { useState } from "react";
import { useEraseEverything } from "../../hooks/data/useEraseEverything";
import { Button, TextField } from "../ui";

const WORD = "DELETE";

/** The field for the word DELETE, and the button that it unlocks. */
export function EraseConfirmation() {
  const erase = useEraseEverything();
  const [typed, setTyped] = useState("");

  return (
    <>
      <TextField
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
      <Button
        kind="danger"
        shape="tall"
        title="Delete all data"
        disabled={typed.trim() !== WORD}
        onPress={erase}
      />
    </>
  );
}
