// A ticket is an install whose copies are all to be removed. It waits in secure storage, apart from
// the journal, for as long as that takes.
import { createQueue } from "../storage/queue";
import { readOwnInstall, readSecret, writeSecret } from "./installs";
import { keepTrying } from "./keepTrying";

// Not among SECRET_NAMES, since it must outlive the deletion of all data.
const REMOVAL_TICKETS = "dayhue.removalTickets";

const enqueue = createQueue();

export const readRemovalTickets = async (ports) => (await readSecret(ports, REMOVAL_TICKETS)) ?? [];

const changeTickets = (ports, change) =>
  enqueue(async () => {
    const tickets = change(await readRemovalTickets(ports));
    if (tickets.length > 0) await writeSecret(ports, REMOVAL_TICKETS, tickets);
    else await ports.secrets.remove(REMOVAL_TICKETS);
  });

const without = (tickets, installId) => tickets.filter((ticket) => ticket.installId !== installId);

/**
 * Call it before the install's key is removed. It needs no network, and can be repeated. Resolves
 * to whether that install may have uploaded anything.
 */
export async function leaveRemovalTicket(ports, installId) {
  const install = await readOwnInstall(ports, installId);
  if (install) await changeTickets(ports, (tickets) => [install, ...without(tickets, installId)]);
  return install !== null;
}

export function followRemovalTickets(journal) {
  const { ports } = journal;
  return keepTrying(journal, [], async () => {
    for (const ticket of await readRemovalTickets(ports)) {
      await ports.photoStore.deleteByPrefix(ticket);
      await changeTickets(ports, (tickets) => without(tickets, ticket.installId));
    }
  });
}
