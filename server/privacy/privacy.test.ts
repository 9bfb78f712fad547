import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/support/serverTest';

test("/privacy gives the operator's address to a signed-out visitor", async ({ sendRequest }) => {
  const { headers, body } = await sendRequest('GET /privacy');
  expect(headers['content-type']).toContain('text/html');
  expect(body).toContain('href="mailto:operator@troyline.example"');
});

test('only the tables that the privacy policy describes refer to a user', async ({ db }) => {
  const { rows } = await sql`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid = 'users'::regclass order by name
  `.execute(db);
  expect(rows.map(({ name }) => name)).toEqual([
    'buyer_profiles',
    'clamped_edits',
    'contact_requests',
    'media',
    'price_lists',
    'sessions',
  ]);
});

test.for([
  ['search', 'GET /catalysts?q=1k0178ea', '1k0178ea'],
  ['position', 'GET /buyers?region=ZA&lat=-26.21&lng=28.05', '-26.21'],
  ['IP address', 'GET /operator', '203.0.113.7'],
])('the log holds no %s', async ([, route, privateText], { backend }) => {
  const { status } = await backend.sendRequest(route, { remoteAddress: '203.0.113.7' });
  expect(status).toBe(200);
  expect(backend.logLines).toEqual([expect.not.stringContaining(privateText)]);
});
