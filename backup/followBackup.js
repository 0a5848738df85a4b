import { followRecovery } from "./recovery";
import { followRemovalTickets } from "./removalTickets";
import { followUploads } from "./uploads";

/** All that talks to the photo store. With no store, none of it is even loaded. */
export function followBackup(journal) {
  const followers = journal.ports.photoStore
    ? [followRemovalTickets, followUploads, followRecovery]
    : [];
  const stops = followers.map((follow) => follow(journal));
  return () => stops.forEach((stop) => stop());
}
