import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { RADIUS } from '../../utils/theme';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';
import { CatalystPhoto } from './CatalystPhoto';
import { PhotoViewer, describePhoto } from './PhotoViewer';

export const GALLERY_HEIGHT = 140;

/** With several photos, the edge of the next one shows that the gallery scrolls. */
const PHOTO_WIDTH_FRACTION = 0.8;

export function PhotoGallery({ photoIds }: { photoIds: string[] }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const width = useColumnWidth() * (photoIds.length > 1 ? PHOTO_WIDTH_FRACTION : 1);

  if (photoIds.length === 0)
    return <Notice icon="camera-off" message="No photo of this catalyst yet." />;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.gallery}
        contentContainerStyle={styles.photos}
      >
        {photoIds.map((id, index) => (
          <Touchable
            key={id}
            aria-label={describePhoto(index, photoIds.length)}
            onPress={() => setOpenIndex(index)}
            style={{ width }}
          >
            <CatalystPhoto mediaId={id} style={styles.photo} />
          </Touchable>
        ))}
      </ScrollView>
      {openIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { flexGrow: 0, flexShrink: 0, borderRadius: RADIUS },
  photos: { gap: 8 },
  photo: { height: GALLERY_HEIGHT, borderRadius: RADIUS },
});
