import { randomUUID } from 'expo-crypto';

// A tool runs on arrival only with a ticket from this memory, which no link or reload can supply.
const unused = new Set<string>();

export function issueTicket(): string {
  const ticket = randomUUID();
  unused.add(ticket);
  return ticket;
}

/** True once for each ticket. */
export function redeemTicket(ticket: string): boolean {
  return unused.delete(ticket);
}
