import { getMediaUrl, type MediaSize } from '@troyline/domain/api/media';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../../context/services';
import { createThemedStyles } from '../../context/theme';

interface PictureProps extends Pick<ViewProps, 'style'> {
  mediaId: string | null | undefined;
  size: MediaSize;
  /** Shown if there is no picture, and until it loads. */
  placeholder: ReactNode;
}

export function Picture({ mediaId, size, placeholder, style }: PictureProps) {
  const styles = useStyles();
  const { api } = useServices();
  const [loadedId, setLoadedId] = useState('');
  return (
    <View aria-hidden style={[styles.well, style]}>
      {loadedId !== mediaId && placeholder}
      {mediaId ? (
        <Image
          source={getMediaUrl(api.baseUrl, mediaId, size)}
          contentFit="contain"
          onLoad={() => setLoadedId(mediaId)}
          style={[StyleSheet.absoluteFill, loadedId !== mediaId && styles.hidden]}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  well: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
  hidden: { opacity: 0 },
}));
