import type { Fetch } from '@smidgen/mobile/src/services/api/request';
import { replyOf } from './api';
import type { World } from './world';

const FAULTS = [
  'dropped',
  'reply lost',
  'repeated',
  'repeated much later',
  'arrives much later',
  '503 before the server',
  '504 after the server',
] as const;

const noAnswer = () => new TypeError('Network request failed');

/** Carries the phones' requests to the API, badly. */
export class Network {
  private delayed: (() => Promise<Response>)[] = [];

  constructor(
    private world: World,
    private askApi: Fetch,
  ) {}

  async fetch(from: string, url: string, init: RequestInit): Promise<Response> {
    const { random, scheduler, faultChances } = this.world;
    const request = `${init.method} ${new URL(url).pathname}`;
    const deliver = async () => {
      const reply = await this.askApi(url, init);
      this.world.log('server', `${reply.status} to ${request} from ${from}`);
      if (reply.status === 500) this.world.report(`the server threw an error on ${request}`);
      return reply;
    };

    const fault = random.chance(faultChances.request) ? random.pick(FAULTS) : null;
    this.world.log(from, fault ? `${request} (${fault})` : request);

    if (fault === 'repeated') void scheduler.inTurn(deliver);
    if (fault === 'repeated much later') this.delayed.push(deliver);
    if (fault === 'arrives much later') this.delayed.push(deliver);
    if (fault === 'arrives much later' || fault === 'dropped') throw noAnswer();
    if (fault === '503 before the server') return replyOf(503);

    const reply = await scheduler.inTurn(deliver);
    await scheduler.waitForTurn();

    if (fault === 'reply lost') throw noAnswer();
    if (fault === '504 after the server') return replyOf(504);
    this.world.log(from, `has the reply to ${request}`);
    return reply;
  }

  /** Each request that was held up goes on to the server, with this probability. */
  deliverDelayed(probability: number): void {
    const { random, scheduler } = this.world;
    for (const deliver of this.delayed.splice(0)) {
      if (random.chance(probability)) void scheduler.inTurn(deliver);
      else this.delayed.push(deliver);
    }
  }
}
