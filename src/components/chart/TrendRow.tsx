import type { DailyValues } from '@troyline/domain/history';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTextColumnWidth } from '../../hooks/useColumnWidth';
import { getSparklineTrend } from '../../utils/chart/sparklineGeometry';
import { FONT_SIZES, estimateTextWidth } from '../../utils/theme';
import { ChangeText, DIRECTION_COLORS } from '../ui/ChangeText';
import { Column, Row, SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Sparkline } from './Sparkline';

/** The card's padding, a thumbnail, and a code of 15 characters. */
const WIDTH_BESIDE_AMOUNT = 230;
/** The sparkline and the change under the amount. */
const MIN_AMOUNT_WIDTH = 112;

interface TrendRowProps extends PropsWithChildren {
  leading?: ReactNode;
  amount: string;
  sparkline: DailyValues;
  onPress: () => void;
}

/** A row with an amount and its 30-day trend. If the row is narrow, they go under `children`. */
export function TrendRow({ leading, amount, sparkline, onPress, children }: TrendRowProps) {
  const amountWidth = Math.max(MIN_AMOUNT_WIDTH, estimateTextWidth(amount, FONT_SIZES.body));
  const isNarrow = useTextColumnWidth() < WIDTH_BESIDE_AMOUNT + amountWidth;
  const change = getSparklineTrend(sparkline)?.change;
  const figures = (
    <>
      <Text font="bold">{amount}</Text>
      {change && (
        <Row gap={2}>
          <Sparkline
            values={sparkline}
            color={DIRECTION_COLORS[change.direction]}
            width={52}
            height={22}
          />
          <ChangeText change={change} align="right" style={styles.change} />
        </Row>
      )}
    </>
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <Column fill>
        {children}
        {isNarrow && <SplitRow>{figures}</SplitRow>}
      </Column>
      {!isNarrow && <Column style={styles.figures}>{figures}</Column>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8 },
  figures: { alignItems: 'flex-end' },
  change: { minWidth: 60 },
});
