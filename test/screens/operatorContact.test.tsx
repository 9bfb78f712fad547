import { randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { version } from '../../package.json';
import { ConnectionError } from '../../src/utils/errors';
import { openLink, openReceivedOffer, pressButton } from './openLink';

const OPERATOR_EMAIL = 'operator@troyline.example';

jest.useFakeTimers();
beforeEach(() => {
  openURL.mockReset();
  return AsyncStorage.clear();
});

/** Presses the dialog's button, and returns the parts of the mailto URL that it opened. */
async function openMailDraft() {
  await screen.findByText(OPERATOR_EMAIL);
  await pressButton('Write an e-mail');
  await waitFor(() => expect(openURL).toHaveBeenCalled());
  const [, recipient, body] = /^mailto:(.+)\?subject=[^&]+&body=([^&]*)$/.exec(
    openURL.mock.lastCall[0],
  );
  return { recipient, body: decodeURIComponent(body) };
}

test.each(['sign-in', 'account'])('%s links to the privacy policy', async (path) => {
  const api = await openLink(path);
  await pressButton(/^Privacy policy/);
  expect(openURL).toHaveBeenCalledWith(`${api.baseUrl}/privacy`);
});

test.each([version, OPERATOR_EMAIL])('Account shows %s', async (expectedText) => {
  await openLink('account');
  expect(await screen.findByText(expectedText)).toBeTruthy();
});

test("a buyer's report names the buyer to the operator", async () => {
  const { state } = await openLink('');
  const buyer = { ...state.buyers[0], id: randomUUID(), ownerId: randomUUID() };
  state.buyers.push({ ...buyer, companyName: 'Smith & Sons #1' });
  await pressButton(/Buyers/);
  await pressButton(/Smith/);
  await pressButton('Report this buyer');
  expect(await openMailDraft()).toEqual({
    recipient: OPERATOR_EMAIL,
    body: expect.stringMatching(new RegExp(`Smith & Sons #1.*${buyer.id}`, 's')),
  });
});

test("an offer's report names the offer to the operator", async () => {
  const { offer } = await openReceivedOffer();
  await pressButton('Report this offer');
  expect(await openMailDraft()).toEqual({
    recipient: OPERATOR_EMAIL,
    body: expect.stringContaining(offer.id),
  });
});

test('without a mail app, a report says to copy the address', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await openReceivedOffer();
  await pressButton('Report this offer');
  await openMailDraft();
  expect(await screen.findByText(/^No e-mail app opened/)).toBeTruthy();
});

test("a report loads the operator's address again after a connection error", async () => {
  const { api } = await openReceivedOffer();
  await screen.findByText('Report this offer');
  jest.spyOn(api, 'request').mockRejectedValueOnce(new ConnectionError());
  await pressButton('Report this offer');
  await pressButton('Try again');
  expect(await screen.findByText(OPERATOR_EMAIL)).toBeTruthy();
});
