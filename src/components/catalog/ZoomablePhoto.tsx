import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Size } from '../../utils/chart/chartGeometry';
import { NO_ZOOM, type Zoom } from '../../utils/photoZoom';
import { CatalystPhoto } from './CatalystPhoto';

interface ZoomablePhotoProps {
  photoId: string;
  zoom: SharedValue<Zoom>;
  /** `zoom` applies only to the current photo. */
  isCurrent: boolean;
  onLoad: (size: Size) => void;
}

export function ZoomablePhoto({ photoId, zoom, isCurrent, onLoad }: ZoomablePhotoProps) {
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <View style={styles.page}>
      <Animated.View
        style={[styles.photo, zoomStyle]}
        testID={isCurrent ? 'current-photo' : undefined}
      >
        <CatalystPhoto mediaId={photoId} onLoad={onLoad} style={styles.photo} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', overflow: 'hidden' },
  photo: { flex: 1 },
});
