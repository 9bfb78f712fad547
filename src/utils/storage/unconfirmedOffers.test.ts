import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { openDeviceState } from './deviceState';

const OFFER = { id: randomUUID(), buyerId: randomUUID(), catalystId: null, quantity: 1, note: '' };

test.each([
  ['signing out removes', null, []],
  ['refreshing the tokens keeps', { accessToken: 'new' }, [OFFER]],
])('%s an unconfirmed offer', async (_, sessionChange, expected) => {
  const { sessionStore, unconfirmedOfferStore } = await openDeviceState(createMemoryStorage());
  sessionStore.setState({ accessToken: 'old', user: { id: randomUUID() } });
  unconfirmedOfferStore.setState([OFFER], true);
  sessionStore.setState(sessionChange);
  expect(unconfirmedOfferStore.getState()).toEqual(expected);
});
