import { randomUUID } from 'expo-crypto';

/** A tool runs on arrival only with a ticket from this memory, which no link or reload can supply. */
export class Tickets {
  private readonly unused = new Set<string>();

  issue(): string {
    const ticket = randomUUID();
    this.unused.add(ticket);
    return ticket;
  }

  /** True once for each ticket. */
  redeem(ticket: string): boolean {
    return this.unused.delete(ticket);
  }
}
