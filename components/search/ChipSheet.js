import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { foldForSearch } from "../../domain/text";
import { Chip, Chips, Sheet, TextBox } from "../ui";

const MOST_AT_A_GLANCE = 16;

/** Many chips get a text box, named `finder`. The children stand in when there are none. */
export function ChipSheet({ chips, finder, children, ...sheet }) {
  const hasMany = chips.length > MOST_AT_A_GLANCE;
  return (
    <Sheet {...sheet} tall={hasMany}>
      {chips.length === 0 ? children : <FoundChips chips={chips} finder={hasMany && finder} />}
    </Sheet>
  );
}

function FoundChips({ chips, finder }) {
  const [text, setText] = useState("");
  const wanted = foldForSearch(text.trim());
  return (
    <>
      {finder && (
        <TextBox
          as={BottomSheetTextInput}
          label={finder}
          placeholder={finder}
          autoCapitalize="none"
          value={text}
          onChange={setText}
        />
      )}
      <Chips>
        {chips
          .filter(({ title }) => foldForSearch(title).includes(wanted))
          .map(({ id, ...chip }) => (
            <Chip key={id} {...chip} />
          ))}
      </Chips>
    </>
  );
}
