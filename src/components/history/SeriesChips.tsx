import type { History } from '@troyline/domain/api/history';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { styleSeries } from '../../utils/chart/chartModel';
import { SeriesMarker } from '../chart/SeriesMarker';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

interface SeriesChipsProps {
  history: History;
  activeKeys: string[];
  /** A chosen catalyst has not arrived yet. */
  isLoading: boolean;
  onToggle: (key: string) => void;
  onAdd: () => void;
}

export const SeriesChips = memo(function SeriesChips({
  history,
  activeKeys,
  isLoading,
  onToggle,
  onAdd,
}: SeriesChipsProps) {
  return (
    <Row wrap gap={6} rowGap={0} style={styles.chips}>
      {styleSeries(history).map(({ key, kind, label, style }) => (
        <Chip
          key={key}
          aria-label={label}
          isChecked={activeKeys.includes(key)}
          onPress={() => onToggle(key)}
        >
          <SeriesMarker {...style} />
          <Text
            size="caption"
            font={activeKeys.includes(key) ? 'bold' : 'regular'}
            numberOfLines={1}
            style={styles.label}
          >
            {kind === 'metal' ? key : label}
          </Text>
        </Chip>
      ))}
      <Chip aria-label="Add a catalyst" onPress={onAdd}>
        <Icon name="plus" size={18} />
      </Chip>
      {isLoading && <ActivityIndicator aria-label="Loading a catalyst" />}
    </Row>
  );
});

const styles = StyleSheet.create({
  chips: { marginVertical: -4 },
  label: { flexShrink: 1 },
});
