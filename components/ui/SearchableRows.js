import { useState } from "react";
import { Button } from "./Button";
import { FindBox } from "./FindBox";
import { Rows } from "./Rows";
import { Text } from "./Text";

const WORTH_SEARCHING = 10;
const PAGE_SIZE = 50;

/** Named things, some at a time. When there are many, `matching(items, text)` narrows them. */
export function SearchableRows({ noun, items, matching, rowOf }) {
  const [text, setText] = useState("");
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const matches = matching(items, text);

  return (
    <>
      {(items.length > WORTH_SEARCHING || text !== "") && (
        <FindBox label={`Find a ${noun}`} value={text} onChange={setText} />
      )}
      {matches.length === 0 ? (
        <Text tone="muted" centered>
          No {noun} has that in its name.
        </Text>
      ) : (
        <Rows>{matches.slice(0, shownCount).map(rowOf)}</Rows>
      )}
      {matches.length > shownCount && (
        <Button
          kind="quiet"
          title="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
