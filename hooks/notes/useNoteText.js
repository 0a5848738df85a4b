import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { leaveNote, readNote, typeNote, typedNotesOf } from "../../actions/notes";
import { useJournal } from "../../context/journal";
import { noteToStore } from "../../domain/notes/text";
import { usePerform } from "../usePerform";

/**
 * Keeps one editor in step with its day's note. `show(html)` is called only for text that came
 * from elsewhere. The text never passes through a render, which could hand back an older one.
 */
export function useNoteText(date, show) {
  const journal = useJournal();
  const perform = usePerform();
  const isFocused = useIsFocused();
  const [{ isRead, error }, setReading] = useState({ isRead: false });
  const newest = useRef("");
  const shown = useRef("");

  const receive = useEffectEvent((html) => {
    newest.current = html;
    if (!isFocused || html === shown.current || html === noteToStore(shown.current)) return;
    shown.current = html;
    show(html);
  });

  useEffect(
    () => typedNotesOf(journal).subscribe((notes) => notes[date] && receive(notes[date].html)),
    [journal, date],
  );

  useEffect(() => {
    if (!isFocused) return;
    receive(newest.current);
    readNote(journal, date).then(
      (html) => {
        receive(html);
        setReading({ isRead: true });
      },
      (failure) => setReading({ error: failure }),
    );
    return () => void perform(leaveNote, date);
  }, [journal, perform, date, isFocused]);

  if (error) throw error;
  return {
    isRead,
    /** What a page that has just loaded should show. */
    current: () => shown.current,
    type(html) {
      shown.current = html;
      typeNote(journal, date, html);
      // The last key can arrive after the screen was left.
      if (!isFocused) perform(leaveNote, date);
    },
  };
}
