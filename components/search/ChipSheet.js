import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { foundByName } from "../../domain/text";
import { Chip, Chips, FindBox, Sheet } from "../ui";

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
  const found = foundByName(chips, text, ({ title }) => title);
  return (
    <>
      {finder && (
        <FindBox as={BottomSheetTextInput} label={finder} value={text} onChange={setText} />
      )}
      <Chips>
        {found.map(({ id, ...chip }) => (
          <Chip key={id} {...chip} />
        ))}
      </Chips>
    </>
  );
}
