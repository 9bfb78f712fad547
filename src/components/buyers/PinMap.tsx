import type { Coordinates } from '@troyline/domain/distance';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import mapPage from '../../../assets/map/page.json';
import { createThemedStyles, useColors } from '../../context/theme';
import { mapEventSchema, type MapPin, type MapState } from '../../utils/mapMessages';
import { RADIUS } from '../../utils/theme';
import { EmbeddedPage, type EmbeddedPageHandle } from './EmbeddedPage';

interface PinMapProps {
  pins: MapPin[];
  region: string;
  onPinPress?: (id: string) => void;
  /** Called for a group of pins that no zoom separates. */
  onGroupPress?: (ids: string[]) => void;
  onMapPress?: (position: Coordinates) => void;
}

export function PinMap({ pins, region, onPinPress, onGroupPress, onMapPress }: PinMapProps) {
  const { well, card, muted, ink, brand, onBrand } = useColors();
  const pageRef = useRef<EmbeddedPageHandle>(null);
  const [loadCount, setLoadCount] = useState(0);

  const stateJson = JSON.stringify({
    pins,
    region,
    isPicking: onMapPress !== undefined,
    colors: { sea: well, land: card, border: muted, text: ink, pin: brand, onPin: onBrand },
  } satisfies MapState);

  useEffect(() => {
    if (loadCount > 0) pageRef.current?.postMessage(stateJson);
  }, [loadCount, stateJson]);

  function handleMessage(message: string): void {
    const event = mapEventSchema.parse(JSON.parse(message));
    if (event.type === 'ready') setLoadCount(loadCount + 1);
    else if (event.type === 'pinPress') onPinPress?.(event.id);
    else if (event.type === 'groupPress') onGroupPress?.(event.ids);
    else onMapPress?.({ lat: event.lat, lng: event.lng });
  }

  return (
    <View style={useStyles().frame}>
      <EmbeddedPage ref={pageRef} title="Map" html={mapPage.html} onMessage={handleMessage} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
}));
