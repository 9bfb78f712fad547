import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePhotoGestures } from '../../hooks/usePhotoGestures';
import type { Size } from '../../utils/chart/chartGeometry';
import { SCREEN_PADDING } from '../../utils/theme';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photoIds: string[];
  initialIndex: number;
  onClose: () => void;
}

export function describePhoto(index: number, photoCount: number): string {
  return `Photo ${index + 1} of ${photoCount}`;
}

export function PhotoViewer({ photoIds, initialIndex, onClose }: PhotoViewerProps) {
  const { bottom } = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const viewport = layoutSize ?? windowSize;
  const [sizesById, setSizesById] = useState<Record<string, Size>>({});
  const { index, showPhoto, pagePosition, zoom, gesture } = usePhotoGestures(
    initialIndex,
    viewport,
    photoIds.map((id) => sizesById[id]),
  );
  const pagesStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * viewport.width }],
  }));

  return (
    <Sheet title={describePhoto(index, photoIds.length)} onClose={onClose}>
      <GestureDetector gesture={gesture}>
        <View onLayout={handleLayout} style={styles.viewport} testID="photo-viewport">
          <Animated.View style={[styles.pages, pagesStyle]}>
            {photoIds.map((id, photoIndex) => (
              <ZoomablePhoto
                key={id}
                photoId={id}
                zoom={zoom}
                isCurrent={photoIndex === index}
                onLoad={(size) => setSizesById((sizes) => ({ ...sizes, [id]: size }))}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {photoIds.length > 1 && (
        <Row style={[styles.buttons, { marginBottom: bottom }]}>
          <Button
            fill
            label="Previous"
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <Button
            fill
            label="Next"
            isDisabled={index === photoIds.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </Row>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  pages: { flex: 1, flexDirection: 'row', pointerEvents: 'none' },
  buttons: { padding: SCREEN_PADDING },
});
