import { expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { PhotoViewer } from '../../src/components/catalog/PhotoViewer';
import { ServicesContext } from '../../src/context/services';

jest.useFakeTimers();

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function openViewer() {
  render(
    <ServicesContext value={{ api: { baseUrl: 'http://troyline.test' } }}>
      <PhotoViewer photoIds={['first', 'second']} initialIndex={0} onClose={() => {}} />
    </ServicesContext>,
  );
  const [image] = screen.UNSAFE_getAllByType(Image);
  act(() => image.props.onLoad({ source: { width: 1600, height: 1200 } }));
  await finishAnimations();
}

async function performGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await finishAnimations();
}

const pinchToDouble = () =>
  performGesture('photo-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);
const swipeLeft = () =>
  performGesture(
    'photo-pan',
    [0, -10, -400].map((translationX) => ({ translationX, velocityX: 0 })),
  );

test('a pinch scales the photo', async () => {
  await openViewer();
  await pinchToDouble();
  expect(getAnimatedStyle(screen.getByTestId('current-photo')).transform).toContainEqual({
    scale: 2,
  });
});

test('a swipe turns to the next photo', async () => {
  await openViewer();
  await swipeLeft();
  expect(screen.getByText('Photo 2 of 2')).toBeTruthy();
});

test('a swipe on a zoomed photo does not turn it', async () => {
  await openViewer();
  await pinchToDouble();
  await swipeLeft();
  expect(screen.getByText('Photo 1 of 2')).toBeTruthy();
});
