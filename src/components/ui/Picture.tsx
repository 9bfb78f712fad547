import { onlineManager } from '@tanstack/react-query';
import { getMediaUrl, type MediaSize } from '@troyline/domain/api/media';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../../context/services';
import { createThemedStyles } from '../../context/theme';
import { Text } from './Text';

export interface PictureProps extends Pick<ViewProps, 'style'> {
  mediaId: string | null | undefined;
  size: MediaSize;
  /** Shown if there is no picture, and until it loads. */
  placeholder: ReactNode;
  /** Shown under `placeholder` once loading has failed. */
  failureText?: string;
  onLoad?: (sizePx: { width: number; height: number }) => void;
}

export function Picture({ mediaId, size, placeholder, failureText, onLoad, style }: PictureProps) {
  const styles = useStyles();
  const { api } = useServices();
  const [loadedId, setLoadedId] = useState('');
  const [failedId, setFailedId] = useState('');
  const isLoaded = loadedId === mediaId;
  const hasFailed = failedId === mediaId;

  // Clearing the failure mounts the image again, which retries it.
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && setFailedId('')), []);

  return (
    <View aria-hidden style={[styles.well, style]}>
      {!isLoaded && (
        <View style={styles.placeholder} testID="picture-placeholder">
          {placeholder}
          {hasFailed && failureText ? (
            <Text size="caption" color="muted">
              {failureText}
            </Text>
          ) : null}
        </View>
      )}
      {mediaId && !hasFailed ? (
        <Image
          source={getMediaUrl(api.baseUrl, mediaId, size)}
          contentFit="contain"
          // A full-size photo is zoomed after it was decoded for its frame.
          allowDownscaling={size !== 'full'}
          onLoad={({ source: { width, height } }) => {
            setLoadedId(mediaId);
            onLoad?.({ width, height });
          }}
          onError={() => setFailedId(mediaId)}
          style={[StyleSheet.absoluteFill, !isLoaded && styles.hidden]}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  well: { overflow: 'hidden', backgroundColor: colors.well },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  hidden: { opacity: 0 },
}));
