import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import type { YearSeries } from '../../utils/chart/yearSeries';
import { SeriesMarker } from '../chart/SeriesMarker';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

interface SeriesChipsProps {
  series: YearSeries[];
  activeKeys: string[];
  /** A chosen catalyst has not arrived yet. */
  isLoading: boolean;
  onToggle: (key: string) => void;
  onAdd: () => void;
}

/** One row. The series scroll, and the add button stays in view. */
export function SeriesChips({ series, activeKeys, isLoading, onToggle, onAdd }: SeriesChipsProps) {
  return (
    <Row gap={6} style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {series.map(({ key, kind, label, style }) => (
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
      </ScrollView>
      <Chip aria-label="Add to the chart" onPress={onAdd}>
        <Icon name="plus" size={18} />
      </Chip>
      {isLoading && <ActivityIndicator aria-label="Loading a catalyst" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -4 },
  scroller: { flexGrow: 0 },
  chips: { gap: 6 },
  label: { maxWidth: 120 },
});
