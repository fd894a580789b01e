import { createMovableClock, type MovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { Ledger } from './ledger';
import { Random } from './random';
import { Scheduler } from './scheduler';

/** What the phones, the network and the clinic of one schedule share. */
export class World {
  readonly random: Random;
  readonly scheduler: Scheduler;
  /** The true time, which is the server's. */
  readonly clock: MovableClock;
  readonly ledger = new Ledger();
  /** All that happened, a line each. */
  readonly trace: string[] = [];
  readonly problems = new Set<string>();
  /** The chance that a request goes wrong, and that the app is killed beside a write. */
  faultChances = { request: 0, kill: 0 };

  constructor(seed: number) {
    this.random = new Random(seed);
    this.scheduler = new Scheduler(this.random);
    // The phone keeps a bucket for each month and each year, so every schedule crosses New Year.
    this.clock = createMovableClock(new Date(2026, 11, 23, 12), { frozen: true });
  }

  log(who: string, what: string): void {
    this.trace.push(`${this.clock.now().toISOString()}  ${who}: ${what}`);
  }

  report(problem: string): void {
    if (!this.problems.has(problem)) this.log('PROBLEM', problem);
    this.problems.add(problem);
  }
}
