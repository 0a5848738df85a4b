import { useState } from "react";
import { withThousands } from "../../domain/text";
import { Row, Rows } from "../ui";

const ROWS_AT_A_TIME = 25;

/** Rows for a list whose length is up to a file. With no items there is no card. */
export function GrowingRows({ items, rowOf, ...rows }) {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (items.length === 0) return null;
  return (
    <Rows {...rows}>
      {items.slice(0, shown).map(rowOf)}
      {items.length > shown && (
        <Row
          title="Show more"
          value={withThousands(items.length - shown)}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Rows>
  );
}
