import type { Coordinates } from '@troyline/domain/distance';
import { useState } from 'react';
import { usePosition } from '../../hooks/usePosition';
import { FixedBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PinMap } from './PinMap';

interface PinFieldProps {
  pin: Coordinates | null;
  region: string;
  error: string | undefined;
  onChange: (pin: Coordinates) => void;
}

export function PinField({ pin, region, error, onChange }: PinFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const locator = usePosition();

  async function pinOwnPosition(): Promise<void> {
    const position = await locator.requestPosition();
    if (position) onChange(position);
  }

  return (
    <Field label="Map pin" error={error}>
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
              onMapPress={onChange}
            />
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
