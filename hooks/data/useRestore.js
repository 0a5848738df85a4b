import { useEffect, useState } from "react";
import { whilePicking } from "../../actions/followAbsences";
import { acceptOffer, examineFile, withMoodRated } from "../../actions/restore";
import { useJournal } from "../../context/journal";
import { announce } from "../../context/toasts";
import { Cancelled } from "../../domain/progress";
import { messageOf } from "../../domain/refusal";
import { useLongWork } from "./useLongWork";

const FAILED = "The file could not be read, or your phone may be out of space.";

/** From choosing a file, through its `offer`, to an `outcome` or a `problem`. */
export function useRestore() {
  const journal = useJournal();
  const { progress, run, cancel } = useLongWork();
  const [{ offer, outcome, problem }, setStep] = useState({});
  const [fileName, setFileName] = useState(null);

  // A copy that cannot be removed now goes at the next start.
  const discard = offer?.discard;
  useEffect(() => () => void discard?.().catch(() => {}), [discard]);

  const attempt = (work) => () =>
    run(work).catch((error) => {
      if (error instanceof Cancelled) announce("Cancelled. Nothing has changed.");
      else setStep({ problem: messageOf(error, FAILED) });
    });

  return {
    fileName,
    offer,
    outcome,
    problem,
    progress,
    cancel,
    choose: attempt(async (report) => {
      const picked = await whilePicking(journal, journal.ports.documentPicker.pick);
      if (!picked) return;
      setFileName(picked.name);
      setStep({});
      setStep({ offer: await examineFile(journal, picked.uri, report) });
    }),
    rateMood: (key, rating) =>
      attempt(async (report) => {
        setStep({ offer: await withMoodRated(journal, offer, { key, rating }, report) });
      })(),
    restore: attempt(async (report) => {
      const accepted = await acceptOffer(journal, offer, report);
      setStep({ outcome: { ...accepted, source: offer.source, imported: offer.imported } });
    }),
  };
}
