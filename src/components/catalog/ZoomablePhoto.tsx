import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Picture } from '../ui/Picture';
import { ConverterDrawing } from './ConverterDrawing';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

/** Pinch or double-tap to zoom, and drag to look around. */
export function ZoomablePhoto({ photoId }: { photoId: string }) {
  const [size, handleLayout] = useLayoutSize();
  const { width = 0, height = 0 } = size ?? {};
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  const setView = (zoom: number, x: number, y: number) => {
    'worklet';
    const maxX = ((zoom - 1) * width) / 2;
    const maxY = ((zoom - 1) * height) / 2;
    view.set({ zoom, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  };

  /** Keeps the point under the fingers still. */
  const zoomAround = (requestedZoom: number, focusX: number, focusY: number) => {
    'worklet';
    const { zoom, x, y } = view.get();
    const nextZoom = clamp(requestedZoom, 1, MAX_ZOOM);
    const offsetX = focusX - width / 2;
    const offsetY = focusY - height / 2;
    setView(
      nextZoom,
      offsetX + ((x - offsetX) * nextZoom) / zoom,
      offsetY + ((y - offsetY) * nextZoom) / zoom,
    );
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomAround(view.get().zoom * scaleChange, focalX, focalY),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      setView(view.get().zoom, view.get().x + changeX, view.get().y + changeY),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(({ x, y }) => zoomAround(view.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y)),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={handleLayout} style={styles.viewport}>
        <Animated.View style={[styles.photo, zoomStyle]} testID="zoomable-photo">
          <Picture
            mediaId={photoId}
            size="full"
            placeholder={<ConverterDrawing />}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
