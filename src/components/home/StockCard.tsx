import { formatPrice } from '@troyline/domain/format';
import type { Period } from '@troyline/domain/trend';
import { StyleSheet } from 'react-native';
import { useMarket } from '../../context/market';
import { useOpenSubject } from '../../hooks/useOpenSubject';
import { useTrend } from '../../hooks/useTrend';
import { describePeriod } from '../../utils/describePeriod';
import { describeSubject } from '../../utils/watchlist/describeWatch';
import type { WatchStatus } from '../../utils/watchlist/watchStatus';
import { WideSparkline } from '../chart/Sparkline';
import { Card } from '../ui/Card';
import { ChangeText } from '../ui/ChangeText';
import { HeroAmount } from '../ui/HeroAmount';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WatchNotes } from '../watchlist/WatchNotes';

interface StockCardProps {
  status: WatchStatus;
  period: Period;
  onOpenHistory: () => void;
}

/** The watched list that leads Home. Its title opens the list, and its total opens the chart. */
export function StockCard({ status, period, onOpenHistory }: StockCardProps) {
  const { subject, asset } = status;
  const today = useMarket().value?.market.today;
  const trend = useTrend(asset, period);
  const movement = trend?.movement;
  const openSubject = useOpenSubject();
  return (
    <Card gap={0} style={styles.card} testID="stock-card">
      <Touchable onPress={() => openSubject(subject)}>
        <Row>
          <Text font="bold" numberOfLines={1} style={styles.title}>
            {subject.label}
          </Text>
          <Text size="caption" color="muted">
            {describeSubject(subject)}
          </Text>
          <Icon name="chevron-right" size={18} color="muted" />
        </Row>
      </Touchable>
      <Touchable onPress={onOpenHistory}>
        <Row wrap gap={16} rowGap={0}>
          <HeroAmount text={trend ? formatPrice(trend.value, trend.currency) : '–'} />
          {movement && (
            <Column style={styles.sparkline}>
              <WideSparkline trend={trend} height={42} />
            </Column>
          )}
        </Row>
        {movement && today && (
          <Row wrap gap={4} rowGap={0}>
            <ChangeText change={movement.change} currency={trend.currency} />
            <Text size="caption" color="muted">
              {describePeriod(period, movement.startDay, today)}
            </Text>
          </Row>
        )}
        <WatchNotes status={status} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  title: { flex: 1 },
  sparkline: { flexGrow: 1, flexBasis: 56 },
});
