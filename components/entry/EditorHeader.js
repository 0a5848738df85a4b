import { useDateFormats, useToday } from "../../context/journal";
import { hasContent } from "../../domain/entries/entry";
import { useTypedNote } from "../../hooks/notes/useTypedNote";
import { PageHeader } from "../ui";
import { UnsavedNotice } from "./UnsavedNotice";

/** Names the day that is being written, and says whether its words are safe. */
export function EditorHeader({ entry, children }) {
  const title = useDateFormats().nearby(entry.date, useToday());
  const hasFailed = useTypedNote(entry.date, (note) => note.hasFailed);
  return (
    <>
      <PageHeader back title={title} subtitle={hasFailed ? "Not saved yet" : standingOf(entry)}>
        {children}
      </PageHeader>
      <UnsavedNotice date={entry.date} />
    </>
  );
}

function standingOf(entry) {
  if (!hasContent(entry)) return "New entry";
  return entry.status === "complete" ? "Saved" : "Draft kept";
}
