import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import request from 'supertest';
import { afterAll, describe, expect, test } from 'vitest';
import { aDose, maya, newPhone, setUpApi, times } from '../harness';

const INDEX = '<!doctype html><title>Smidgen</title>';

const pagesFolder = mkdtempSync(path.join(tmpdir(), 'smidgen-pages-'));
mkdirSync(path.join(pagesFolder, 'assets'));
writeFileSync(path.join(pagesFolder, 'index.html'), INDEX);
writeFileSync(path.join(pagesFolder, 'assets', 'index-1a2b.js'), 'render();'.repeat(500));
afterAll(() => rmSync(pagesFolder, { recursive: true }));

describe('serving the portal', () => {
  const api = setUpApi('PostgreSQL', () => ({ pagesFolder }));
  const get = (address) => request(api.url).get(address);

  test.each(['/', '/link-codes', `/patients/${maya.data.id}`])(
    '%s gives the portal’s page, which is never stale',
    async (page) => {
      await get(page)
        .accept('html')
        .expect('Cache-Control', /max-age=0/)
        .expect(200, INDEX);
    },
  );

  test('an asset may be cached for good', async () => {
    await get('/assets/index-1a2b.js')
      .expect(200)
      .expect('Cache-Control', /immutable/);
  });

  test.each(['/healthz', '/metrics', '/'])(
    'a probe of %s, which names no HTML, gets a 404',
    async (address) => {
      await get(address).accept('*/*').expect(404);
      await get(address).expect(404);
    },
  );

  test('an asset is compressed', async () => {
    await get('/assets/index-1a2b.js').expect('Content-Encoding', 'gzip');
  });

  test('a pull is compressed', async () => {
    const phone = await newPhone(api, { records: [maya, ...times(5, () => aDose())] });

    await phone.get('/sync').expect('Content-Encoding', 'gzip');
  });

  test('a missing asset is not answered with the page', async () => {
    await get('/assets/index-gone.js').accept('html').expect(404);
  });

  test('an unknown route of the portal’s API is not answered with the page', async () => {
    await get('/portal-api/no-such-route').accept('html').expect('Content-Type', /json/);
  });

  test('the page runs only its own scripts, and no other site can frame it', async () => {
    const { headers } = await get('/').accept('html');

    expect(headers['content-security-policy']).toContain("script-src 'self';");
    expect(headers['content-security-policy']).toContain("frame-ancestors 'self';");
  });

  test('an answer with health data is never cached', async () => {
    const phone = await newPhone(api);

    await phone.get('/sync').expect(200).expect('Cache-Control', 'no-store');
  });
});
