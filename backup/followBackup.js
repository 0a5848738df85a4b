import { followRemovalTickets } from "./removalTickets";

/** All that talks to the photo store. With no store, none of it is even loaded. */
export function followBackup(journal) {
  const followers = journal.ports.photoStore ? [followRemovalTickets] : [];
  const stops = followers.map((follow) => follow(journal));
  return () => stops.forEach((stop) => stop());
}
