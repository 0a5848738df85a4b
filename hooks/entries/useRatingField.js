import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { rateDay } from "../../actions/entries";
import { readTypedRating } from "../../domain/entries/typedRating";
import { usePerform } from "../usePerform";

/** The editor's rating. A step is stored at once; a typed figure on blur, on Save or on leaving. */
export function useRatingField({ date, rating }) {
  const perform = usePerform();
  const [text, setText] = useState(null);
  const typed = text === null ? null : readTypedRating(text);
  const isPending = Boolean(typed) && !typed.error;

  const rate = useCallback(
    (chosen) => {
      setText(null);
      return perform(rateDay, date, chosen);
    },
    [perform, date],
  );

  async function commit() {
    if (isPending && typed.rating !== rating) return rate(typed.rating);
    if (isPending) setText(null);
    return { ok: !typed?.error };
  }

  const leave = useEffectEvent(commit);
  useEffect(() => () => void leave(), []);

  return {
    rating: isPending ? typed.rating : rating,
    text: text ?? String(rating ?? ""),
    error: typed?.error,
    type: setText,
    rate,
    commit,
  };
}
