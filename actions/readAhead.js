import { ratingSchema } from "../domain/entries/schema";
import { entryQuery } from "../storage/entries";
import { habitsQuery } from "../storage/habits";
import { outlineQuery } from "../storage/outline";

const AFTER_THE_START_MS = 600;

/** Reads what Today's first frame shows. Resolves to the journal. */
export async function withTodayRead(journal) {
  const shownFirst = [habitsQuery, entryQuery(journal.today.getState())];
  await Promise.all(shownFirst.map(journal.queries.preload));
  return journal;
}

/** A follower that uses the first lull for what the first rating and the first chart will need. */
export function prepareNextSteps({ queries }) {
  const timer = setTimeout(() => {
    // Its first use loads zod.
    ratingSchema.parse(1);
    queries.preload(outlineQuery);
  }, AFTER_THE_START_MS);
  return () => clearTimeout(timer);
}
