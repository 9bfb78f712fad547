import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../test/support/serverTest';

const createDegreesArbitrary = (limit) =>
  fc.oneof(
    fc.integer({ min: -limit, max: limit }),
    fc.double({ min: -limit, max: limit, noNaN: true }),
  );
const positionArbitrary = fc.record({
  lat: createDegreesArbitrary(90),
  lng: createDegreesArbitrary(180),
});

test('a limited list is the start of the whole list', async ({ backend, seed }) => {
  for (const position of fc.sample(positionArbitrary, 30)) await seed.addBuyer(position);
  async function listBuyers(query) {
    const search = new URLSearchParams({ region: 'ZA', ...query });
    return (await backend.sendRequest(`GET /buyers?${search}`)).body.items;
  }

  await fc.assert(
    fc.asyncProperty(
      fc.option(positionArbitrary),
      fc.integer({ min: 1, max: 32 }),
      async (origin, limit) => {
        const expected = (await listBuyers(origin)).slice(0, limit);
        expect(await listBuyers({ ...origin, limit })).toEqual(expected);
      },
    ),
  );
});
