import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { RADIUS } from '../../utils/theme';
import { Picture } from '../ui/Picture';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { ConverterDrawing } from './ConverterDrawing';
import { ZoomablePhoto } from './ZoomablePhoto';

export const GALLERY_HEIGHT = 140;

/** With several photos, the edge of the next one shows that the gallery scrolls. */
const PHOTO_WIDTH_FRACTION = 0.8;

export function PhotoGallery({ photoIds }: { photoIds: string[] }) {
  const [openId, setOpenId] = useState<string | null>(null);
  const width = useColumnWidth() * (photoIds.length > 1 ? PHOTO_WIDTH_FRACTION : 1);
  const describePhoto = (id: string) => `Photo ${photoIds.indexOf(id) + 1} of ${photoIds.length}`;
  const renderPhoto = (id?: string) => (
    <Picture mediaId={id} size="full" placeholder={<ConverterDrawing />} style={styles.photo} />
  );

  if (photoIds.length === 0) return renderPhoto();
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}

        style={styles.gallery}
        contentContainerStyle={styles.photos}
      >
        {photoIds.map((id) => (
          <Touchable
            key={id}
            aria-label={describePhoto(id)}
            onPress={() => setOpenId(id)}
            style={{ width }}
          >
            {renderPhoto(id)}
          </Touchable>
        ))}
      </ScrollView>
      {openId !== null && (
        <Sheet title={describePhoto(openId)} onClose={() => setOpenId(null)}>
          <ZoomablePhoto photoId={openId} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { flexGrow: 0, flexShrink: 0, borderRadius: RADIUS },
  photos: { gap: 8 },
  photo: { height: GALLERY_HEIGHT, borderRadius: RADIUS },
});
