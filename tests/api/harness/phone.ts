import {
  RECORD_FORMAT,
  type Change,
  type OwnRecord,
  type PullResponse,
  type PushResult,
  type SignedIn,
} from '@smidgen/core';
import { addAccount, SEEDED_PASSWORD, type AccountSeed } from '@smidgen/dev/local-api/seed';
import type { LocalApi } from '@smidgen/dev/local-api/start';
import request from 'supertest';

/** A request with no token. */
export function post(server: { url: string }, path: string, body?: object) {
  return request(server.url).post(path).send(body);
}

export function phoneOf(server: { url: string }, signedIn: SignedIn) {
  const call = (method: 'get' | 'post' | 'delete', path: string) =>
    request(server.url)[method](path).auth(signedIn.accessToken, { type: 'bearer' });

  return {
    ...signedIn,
    get: (path: string) => call('get', path),
    post: (path: string, body?: object) => call('post', path).send(body),
    delete: (path: string, body?: object) => call('delete', path).send(body),

    async push(...records: unknown[]): Promise<PushResult[]> {
      const response = await call('post', '/sync')
        .send({ format: RECORD_FORMAT, records })
        .expect(200);
      return response.body.results;
    },

    async pull(since?: string): Promise<PullResponse> {
      const response = await call('get', '/sync').query({ since }).expect(200);
      return response.body;
    },
  };
}

export type Phone = ReturnType<typeof phoneOf>;

/** A phone that is signed in to a new account. */
export async function newPhone(api: LocalApi, seed?: AccountSeed): Promise<Phone> {
  return phoneOf(api, await addAccount(api.services, seed));
}

export async function secondPhone(server: { url: string }, first: Phone): Promise<Phone> {
  const credentials = { email: first.account.email, password: SEEDED_PASSWORD };
  const response = await post(server, '/auth/sign-in', credentials).expect(200);
  return phoneOf(server, response.body);
}

export function record(type: Change['type'], data: object, revision = 1) {
  return { type, data, revision } as OwnRecord;
}

export function dataIn(page: PullResponse, type: string) {
  return page.records.filter(({ record }) => record.type === type).map(({ record }) => record.data);
}
