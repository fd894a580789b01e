import { setImmediate } from 'node:timers/promises';
import type { Random } from './random';

const MOST_STEPS = 5000;

/**
 * Each request, reply and storage write waits here, and they happen one at a time in an order that
 * the seed picks. So work overlaps as on real phones, but never by the machine's own timing.
 */
export class Scheduler {
  private waiting: (() => Promise<void>)[] = [];

  constructor(private random: Random) {}

  /** Does `work` when its turn comes. Nothing else happens until it is done. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve) => this.waiting.push(() => work().then(resolve)));
  }

  waitForTurn(): Promise<void> {
    return this.inTurn(async () => {});
  }

  /** Leaves whatever is still waiting for later. */
  async runSteps(count: number): Promise<void> {
    // By the next tick, each phone has run on to its next request or write.
    await setImmediate();
    for (let done = 0; done < count && this.waiting.length > 0; done += 1) {
      const [step] = this.waiting.splice(this.random.integer(0, this.waiting.length - 1), 1);
      await step();
      await setImmediate();
    }
  }

  async runUntilQuiet(): Promise<void> {
    await this.runSteps(MOST_STEPS);
    if (this.waiting.length > 0) throw new Error('The phones never stopped working.');
  }

  async finish<Result>(work: Promise<Result>): Promise<Result> {
    await this.runUntilQuiet();
    return Promise.race([work, Promise.reject(new Error('A phone is stuck.'))]);
  }
}
