import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { BUYER_PROFILE } from '../support/fixtures';
import { openLink, openReceivedOffer, pressButton } from './openLink';

const mockPostMessage = jest.fn();
const mockResize = jest.fn(() => ({
  renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///cache/resized.png' }) }),
}));

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, ...props }) {
    // A mock's factory may not refer to the import that the React Compiler would add.
    'use no memo';
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View {...props} testID="web-view" />;
  }
  return { WebView };
});
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
  SaveFormat: { PNG: 'png' },
}));

jest.useFakeTimers();
beforeEach(() => {
  jest.clearAllMocks();
  return AsyncStorage.clear();
});

async function saveProfile() {
  await pressButton('Save profile');
  await screen.findByText('Profile saved.');
}

describe("the map's WebView", () => {
  const findWebView = () => screen.findByTestId('web-view');

  async function sendMapEvent(event) {
    fireEvent(await findWebView(), 'message', { nativeEvent: { data: JSON.stringify(event) } });
  }

  async function terminateProcess() {
    const eventName = Platform.select({
      ios: 'contentProcessDidTerminate',
      android: 'renderProcessGone',
    });
    fireEvent(await findWebView(), eventName);
  }

  test('gets the pins once its page is ready', async () => {
    await openLink('buyers?view=map');
    await sendMapEvent({ type: 'ready' });
    expect(mockPostMessage.mock.calls.map(([json]) => JSON.parse(json))).toMatchObject([
      { pins: [{ label: 'Sample Metals', lat: -26.2, lng: 28.05 }] },
    ]);
  });

  test("opens a pressed pin's buyer", async () => {
    const api = await openLink('buyers?view=map');
    await sendMapEvent({ type: 'pinPress', id: api.state.buyers[0].id });
    expect(await screen.findByText('Pays 8% below catalog value')).toBeTruthy();
  });

  test("moves the yard's pin to a pressed position", async () => {
    await openLink('account/buyer');
    await pressButton(/Move the pin/);
    await sendMapEvent({ type: 'mapPress', lat: -29.86, lng: 31 });
    expect(screen.getByText('-29.8600, 31.0000')).toBeTruthy();
  });

  test('is replaced after the system ends its process', async () => {
    await openLink('buyers?view=map');
    const terminatedWebView = await findWebView();
    await terminateProcess();
    expect((await findWebView()) === terminatedWebView).toBe(false);
  });

  test('gets the pins again after it is replaced', async () => {
    await openLink('buyers?view=map');
    await sendMapEvent({ type: 'ready' });
    await terminateProcess();
    await sendMapEvent({ type: 'ready' });
    expect(mockPostMessage).toHaveBeenNthCalledWith(2, expect.stringContaining('Sample Metals'));
  });

  test('has no white background of its own', async () => {
    await openLink('buyers?view=map');
    expect(await findWebView()).toHaveStyle({ backgroundColor: 'transparent' });
  });
});

describe('a logo', () => {
  async function chooseLogo(assets) {
    launchImageLibraryAsync.mockResolvedValue({ assets });
    const api = await openLink('account/buyer');
    await pressButton('Choose logo');
    await saveProfile();
    return api.state;
  }

  const PORTRAIT_PHOTO = { uri: 'file:///cache/photo.heic', width: 3024, height: 4032 };

  test('is shrunk along its longer side', async () => {
    await chooseLogo([PORTRAIT_PHOTO]);
    expect(mockResize).toHaveBeenCalledWith({ height: 512 });
  });

  test("is uploaded as a File, which Expo's fetch can read", async () => {
    const appendPart = jest.spyOn(FormData.prototype, 'append');
    await chooseLogo([PORTRAIT_PHOTO]);
    expect(appendPart).toHaveBeenCalledWith('file', expect.any(File));
  });

  test('is saved with the profile', async () => {
    const { buyers, mediaIds } = await chooseLogo([PORTRAIT_PHOTO]);
    expect(mediaIds).toEqual([buyers[0].logoId]);
  });

  test('is not uploaded if the picker is cancelled', async () => {
    expect((await chooseLogo(null)).mediaIds).toEqual([]);
  });
});

test("a website with an international domain is saved, although Expo's URL has none", async () => {
  const api = await openLink('account/buyer');
  fireEvent.changeText(await screen.findByLabelText('Website'), 'kat-ankauf-münchen.de');
  await saveProfile();
  expect(api.state.buyers[0].website).toBe('https://kat-ankauf-münchen.de');
});

test("Call on a buyer's card dials the company", async () => {
  await openLink('buyers/:buyer');
  await pressButton('Call');
  expect(openURL).toHaveBeenCalledWith(`tel:${BUYER_PROFILE.phone}`);
});

test('Call on a received offer dials the seller', async () => {
  const { offer } = await openReceivedOffer();
  await pressButton('Call');
  expect(openURL).toHaveBeenCalledWith(`tel:${offer.sellerPhone}`);
});
