import type { Attribution } from '@troyline/domain/attribution';
import { formatSignedMoney } from '@troyline/domain/format';
import type { RangeSummary } from '@troyline/domain/history';
import { METALS, METAL_NAMES } from '@troyline/domain/metals';
import { computeChange } from '@troyline/domain/money';
import { View } from 'react-native';
import { createThemedStyles, useColors } from '../../context/theme';
import { useTextColumnWidth } from '../../hooks/useColumnWidth';
import type { ChartModel } from '../../utils/chart/chartModel';
import { describeSpan } from '../../utils/chart/describeChart';
import { METAL_STYLES } from '../../utils/chart/seriesStyle';
import { FONT_SIZES, estimateTextWidth, type ColorName } from '../../utils/theme';
import { Card } from '../ui/Card';
import { SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';

const CAUSES: { key: keyof Attribution; label: string; color: ColorName }[] = [
  ...METALS.map((metal) => ({
    key: metal,
    label: METAL_NAMES[metal],
    color: METAL_STYLES[metal].color,
  })),
  { key: 'floor', label: 'Limit at zero', color: 'muted' },
  { key: 'exchangeRate', label: 'Exchange rate', color: 'muted' },
];

const LABEL_WIDTH = 100;
/** The card's padding, and a gap between a bar and the text beside it. */
const SIDE_SPACING = 20;
const MIN_BAR_LENGTH = 16;

/** A catalyst's or a list's change over the range, split by cause. */
export function MovedCard({ model, summary }: { model: ChartModel; summary: RangeSummary }) {
  const styles = useStyles();
  const columnWidth = useTextColumnWidth();
  const { moved, first, last } = summary;
  if (!moved) return null;

  const rows = CAUSES.filter(({ key }) => key !== 'floor' || moved.floor !== '0.00').map(
    (cause) => ({
      ...cause,
      text: formatSignedMoney(moved[cause.key], model.currency),
      size: Number(moved[cause.key]),
    }),
  );
  const textWidth = Math.max(
    LABEL_WIDTH,
    ...rows.map(({ text }) => estimateTextWidth(text, FONT_SIZES.body)),
  );
  const maxBarLength = columnWidth / 2 - textWidth - SIDE_SPACING;
  const largestSize = Math.max(...rows.map(({ size }) => Math.abs(size))) || 1;

  return (
    <Card gap={8}>
      <SplitRow testID="moved-total">
        <Text role="heading" font="bold">
          What moved it {describeSpan(model, summary)}
        </Text>
        <Text font="bold" style={styles.total}>
          {formatSignedMoney(computeChange(first.value, last.value).amount, model.currency)}
        </Text>
      </SplitRow>
      {rows.map(({ key, label, color, text, size }) => (
        <SplitRow key={key} accessible testID={`moved-${key}`}>
          <Text>{label}</Text>
          {maxBarLength >= MIN_BAR_LENGTH && (
            <Bar length={(size / largestSize) * maxBarLength} color={color} />
          )}
          <Text>{text}</Text>
        </SplitRow>
      ))}
    </Card>
  );
}

/** Grows from the middle of the row: to the right for a gain, to the left for a loss. */
function Bar({ length, color }: { length: number; color: ColorName }) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.axis}>
      <View
        style={[
          styles.bar,
          { backgroundColor, width: Math.abs(length), left: length < 0 ? length : 1 },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  total: { marginLeft: 'auto' },
  axis: {
    position: 'absolute',
    left: '50%',
    top: 1,
    bottom: 1,
    width: 1,
    backgroundColor: colors.muted,
  },
  bar: { position: 'absolute', top: 4, bottom: 4, borderRadius: 2 },
}));
