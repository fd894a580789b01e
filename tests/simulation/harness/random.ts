import { createHash } from 'node:crypto';

// The Park–Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Every choice in a schedule comes from here, so its seed decides all of it. */
export class Random {
  private state: number;
  private serials = 0;

  constructor(seed: number) {
    // Hashed, or neighbouring seeds would begin alike.
    const hash = createHash('sha256').update(String(seed)).digest().readUInt32BE();
    this.state = 1 + (hash % (MODULUS - 1));
  }

  /** From `min` to `max`, both included. */
  integer(min: number, max: number): number {
    return min + Math.floor(this.fraction() * (max - min + 1));
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  /** Undefined if there are no items. */
  pick<Item>(items: readonly Item[]): Item {
    return items[this.integer(0, items.length - 1)];
  }

  weighted<Item>(table: [weight: number, item: Item][]): Item {
    return this.pick(table.flatMap(([weight, item]) => Array(weight).fill(item)));
  }

  /** 1, 2, 3 and so on, to make something unlike any other. */
  serial(): number {
    this.serials += 1;
    return this.serials;
  }

  /** No two are alike, so each version of an entry can be told from every other. */
  note(): string {
    return `Note ${this.serial()}`;
  }

  uuid(): string {
    return `00000000-0000-4000-8000-${String(this.serial()).padStart(12, '0')}`;
  }

  private fraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }
}
