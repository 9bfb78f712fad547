import { describe, expect } from 'vitest';
import { createImage, uploadFile } from '../support/upload';
import { PHONE_NUMBERS, RELEASED_SESSION, readFixture } from './releasedData';
import { test } from './upgradeTest';

function toExpectedValue(key, recordedValue) {
  // The app only compares a list's version with its last one, and only displays a message.
  if (key === 'version' || key === 'message') return expect.any(String);
  // 1.0.0 left `moved` null for a list, and its app draws it for any series that has it.
  if (key === 'moved' && recordedValue === null) return expect.any(Object);
  return recordedValue;
}

const EXCHANGES = readFixture('responses-1.0.0.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line, toExpectedValue));

describe('the app of 1.0.0 gets the fields and values that its own server returned for', () => {
  for (const { name, route, signedInAs, body, response } of EXCHANGES) {
    test(name, async ({ sendRequest, signIn }) => {
      const session = signedInAs && (await signIn(signedInAs));
      expect(await sendRequest(route, { session, body })).toMatchObject(response);
    });
  }

  test('signing in', async ({ signIn }) => {
    expect(await signIn(PHONE_NUMBERS.seller)).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: RELEASED_SESSION.user,
    });
  });

  test('uploading a logo', async ({ sendRequest, signIn }) => {
    const logo = await createImage(32, 32).png().toBuffer();
    const { body } = await uploadFile(sendRequest, await signIn(PHONE_NUMBERS.buyer), logo);
    expect(body).toMatchObject({ id: expect.any(String), url: expect.any(String) });
  });
});
