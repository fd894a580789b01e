import jwt from 'jsonwebtoken';
import request from 'supertest';
import { describe, expect, test } from 'vitest';
import { newPhone, phoneOf, post, secondPhone, setUpApi, STORAGES } from '../harness';

describe.each(STORAGES)('sessions, on %s', (storage) => {
  const api = setUpApi(storage);
  const refresh = ({ refreshToken }) => post(api, '/auth/refresh', { refreshToken });
  const refreshed = async (tokens) => (await refresh(tokens).expect(200)).body;

  test('a request with no token reads as signed out', async () => {
    const response = await request(api.url).get('/sync').expect(401);

    expect(response.body.code).toBe('signed_out');
  });

  test('an access token lasts 15 minutes', async () => {
    const phone = await newPhone(api);

    api.advance({ minutes: 14, seconds: 59 });
    await phone.get('/sync').expect(200);
    api.advance({ seconds: 1 });
    await phone.get('/sync').expect(401);
  });

  test.each([
    ['is unsigned', (token) => jwt.sign(jwt.decode(token), null, { algorithm: 'none' })],
    ['another server signed', (token) => jwt.sign(jwt.decode(token), 'some other secret')],
    ['is damaged', (token) => token.replace('.', '.x')],
    ['is for refreshing', (_token, refreshToken) => refreshToken],
  ])('a token that %s is refused', async (_case, spoil) => {
    const phone = await newPhone(api);
    const spoilt = phoneOf(api, { accessToken: spoil(phone.accessToken, phone.refreshToken) });

    await spoilt.get('/sync').expect(401);
  });

  test('a refresh weeks later gives new tokens that work', async () => {
    const phone = await newPhone(api);
    api.advance({ weeks: 6 });

    const tokens = await refreshed(phone);

    expect(tokens.refreshToken).not.toBe(phone.refreshToken);
    await phoneOf(api, tokens).get('/sync').expect(200);
  });

  test('a refresh token whose reply was lost still works a day later', async () => {
    const phone = await newPhone(api);
    await refreshed(phone);
    api.advance({ days: 1 });

    const tokens = await refreshed(phone);

    await refresh(tokens).expect(200);
  });

  test('a slow refresh that lands after its retry does not void the token that the phone got', async () => {
    const phone = await newPhone(api);
    const kept = await refreshed(phone);

    await refreshed(phone);

    await refresh(kept).expect(200);
  });

  test('reusing a token after its successor was used signs that phone out, and no other', async () => {
    const phone = await newPhone(api);
    const other = await secondPhone(api, phone);
    const latest = await refreshed(await refreshed(phone));

    await refresh(phone).expect(401);

    await refresh(latest).expect(401);
    await phoneOf(api, latest).get('/sync').expect(401);
    await refresh(other).expect(200);
  });

  test('sign-out ends both tokens of that phone at once, and no other’s', async () => {
    const phone = await newPhone(api);
    const other = await secondPhone(api, phone);

    await post(api, '/auth/sign-out', { refreshToken: phone.refreshToken }).expect(204);

    await phone.get('/sync').expect(401);
    await refresh(phone).expect(401);
    await other.get('/sync').expect(200);
  });

  test('the ids in an access token are not enough to sign the phone out', async () => {
    const phone = await newPhone(api);
    const { sub, sid } = jwt.decode(phone.accessToken);

    await post(api, '/auth/sign-out', { refreshToken: `${sub}.${sid}.made-up` });

    await phone.get('/sync').expect(200);
  });

  test.each([
    [179, 200],
    [180, 401],
  ])('after %i days unused, a refresh is answered with %i', async (days, status) => {
    const phone = await newPhone(api);
    api.advance({ days });

    await refresh(phone).expect(status);
  });

  test('each use starts the 180 days again', async () => {
    const phone = await newPhone(api);
    api.advance({ days: 100 });
    const tokens = await refreshed(phone);
    api.advance({ days: 100 });

    await refresh(tokens).expect(200);
  });

  test('an unknown refresh token is refused', async () => {
    await refresh({ refreshToken: 'never issued' }).expect(401);
  });

  test('sign-out with an unknown token is harmless', async () => {
    await post(api, '/auth/sign-out', { refreshToken: 'never issued' }).expect(204);
  });
});
