import { formatPrice } from '@troyline/domain/format';
import type { Trend } from '@troyline/domain/trend';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTextColumnWidth } from '../../hooks/useColumnWidth';
import { FONT_SIZES, estimateTextWidth } from '../../utils/theme';
import { ChangeText } from '../ui/ChangeText';
import { Column, Row, SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { OwnStartNote } from './OwnStartNote';
import { Sparkline } from './Sparkline';

const GAP = 10;
/** The card's padding, and a code of 15 characters. */
const LABEL_WIDTH = 176;
const LEADING_WIDTH = 54;
const SPARKLINE_WIDTH = 52;
const CHANGE_WIDTH = 60;
/** Keeps the sparklines of most rows in one column. */
const MIN_AMOUNT_WIDTH = 82;

interface TrendRowProps extends PropsWithChildren {
  leading?: ReactNode;
  /** `undefined` while the phone lacks the prices or the catalyst. */
  trend: Trend | undefined;
  onPress: () => void;
}

/**
 * A row with an amount, its change and a sparkline. As the row narrows, the sparkline moves under
 * the amount, and then all three move under `children`.
 */
export function TrendRow({ leading, trend, onPress, children }: TrendRowProps) {
  const amountText = trend ? formatPrice(trend.value, trend.currency) : '–';
  const amountWidth = estimateTextWidth(amountText, FONT_SIZES.body);
  const freeWidth = useTextColumnWidth() - LABEL_WIDTH - (leading ? LEADING_WIDTH : 0);
  const isWide = freeWidth >= SPARKLINE_WIDTH + GAP + Math.max(MIN_AMOUNT_WIDTH, amountWidth);
  const isNarrow = freeWidth < Math.max(SPARKLINE_WIDTH + CHANGE_WIDTH, amountWidth);

  const movement = trend?.movement;
  const sparkline = movement && (
    <Sparkline trend={trend} width={SPARKLINE_WIDTH} height={isWide ? 28 : 22} />
  );
  const amounts = (
    <>
      <Text font="bold">{amountText}</Text>
      {movement && (
        <Row gap={2}>
          {!isWide && sparkline}
          <ChangeText change={movement.change} align="right" style={styles.change} />
        </Row>
      )}
      {trend && <OwnStartNote trend={trend} />}
    </>
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <Column fill>
        {children}
        {isNarrow && <SplitRow>{amounts}</SplitRow>}
      </Column>
      {isWide && sparkline}
      {!isNarrow && <Column style={styles.amounts}>{amounts}</Column>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 8 },
  amounts: { alignItems: 'flex-end', minWidth: MIN_AMOUNT_WIDTH },
  change: { minWidth: CHANGE_WIDTH },
});
