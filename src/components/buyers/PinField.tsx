import type { Coordinates } from '@troyline/domain/distance';
import { useState } from 'react';
import { usePosition } from '../../hooks/usePosition';
import type { Position } from '../../utils/location';
import { FixedBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PinMap } from './PinMap';

/** Twice the accuracy that the app asks the phone for. */
const MAX_PRECISE_ACCURACY_METERS = 200;

function describeInaccuracy({ accuracyMeters }: Position): string | undefined {
  if (accuracyMeters === null || accuracyMeters <= MAX_PRECISE_ACCURACY_METERS) return undefined;
  const accuracyKm = Math.round(accuracyMeters / 100) / 10;
  return `Your phone gave an approximate location, so the pin may be ${accuracyKm} km off.`;
}

interface PinFieldProps {
  pin: Coordinates | null;
  region: string;
  error: string | undefined;
  onChange: (pin: Coordinates) => void;
}

export function PinField({ pin, region, error, onChange }: PinFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [warning, setWarning] = useState<string>();
  const locator = usePosition();

  function movePin({ lat, lng }: Coordinates, nextWarning?: string): void {
    onChange({ lat, lng });
    setWarning(nextWarning);
  }

  async function pinOwnPosition(): Promise<void> {
    const position = await locator.requestPosition();
    if (position) movePin(position, describeInaccuracy(position));
  }

  return (
    <Field label="Map pin" error={error} hint={warning}>
      <CardList>
        <ListRow
          leading={<Icon name="map-pin" color="brand" />}
          title={pin ? 'Move the pin' : 'Set the pin on the map'}
          caption={pin ? `${pin.lat.toFixed(4)}, ${pin.lng.toFixed(4)}` : undefined}
          onPress={() => setIsOpen(true)}
        />
      </CardList>
      {isOpen && (
        <Sheet title="Map pin" onClose={() => setIsOpen(false)}>
          <FixedBody>
            <Text color="muted">
              {locator.isUnavailable
                ? 'Location is off or not allowed. Tap the map where your yard is.'
                : 'Tap the map where your yard is, or use your location while you are there.'}
            </Text>
            <PinMap
              pins={pin ? [{ ...pin, id: 'own', label: 'Your yard' }] : []}
              region={region}
              onMapPress={movePin}
            />
            {warning !== undefined && (
              <Notice
                isWarning
                message={`${warning} Tap the map where your yard is, or allow precise location in the phone's settings.`}
              />
            )}
            <Row wrap>
              <Button
                fill
                icon="navigation"
                label="Use my location"
                isBusy={locator.isLocating}
                onPress={pinOwnPosition}
              />
              <Button fill variant="primary" label="Done" onPress={() => setIsOpen(false)} />
            </Row>
          </FixedBody>
        </Sheet>
      )}
    </Field>
  );
}
