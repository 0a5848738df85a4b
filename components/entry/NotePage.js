import { useClose } from "../../hooks/useClose";
import { useEditedEntry } from "../../hooks/entries/useEditedEntry";
import { FullScreenNote } from "../noteEditor";
import { Button, NotFoundPage, Page } from "../ui";
import { EditorHeader } from "./EditorHeader";

/** The Full-Screen Editor. */
export function NotePage() {
  const close = useClose();
  const entry = useEditedEntry();
  if (!entry) return entry === null && <NotFoundPage />;

  const header = (
    <EditorHeader entry={entry}>
      <Button shape="pill" title="Done" onPress={close} />
    </EditorHeader>
  );
  return (
    <Page header={header} scrolls={false}>
      <FullScreenNote key={entry.date} date={entry.date} />
    </Page>
  );
}
