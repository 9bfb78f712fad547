import type { CatalystDetail } from '@troyline/domain/api/catalog';
import { formatMoney, formatOfferRange } from '@troyline/domain/format';
import { useCatalystTrend } from '../../hooks/useTrend';
import { useNow } from '../../hooks/useNow';
import { formatInstant } from '../../utils/dates';
import { TrendLink } from '../chart/TrendLink';
import { Card } from '../ui/Card';
import { HeroAmount } from '../ui/HeroAmount';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface ValueCardProps {
  catalyst: CatalystDetail;
  onOpenHistory: () => void;
}

export function ValueCard({ catalyst, onOpenHistory }: ValueCardProps) {
  const now = useNow();
  const trend = useCatalystTrend(catalyst);
  const { value } = catalyst;
  if (!value || !trend) return <NoQuoteNotice />;
  return (
    <Card>
      <Text size="caption" color="muted">
        Catalog value{value.quotedAt && ` · ${formatInstant(value.quotedAt, now)}`}
      </Text>
      <HeroAmount text={formatMoney(value.net, value.currency)} />
      <Text size="caption">
        {value.belowRecoveryCost
          ? 'The metal in it is below recovery cost'
          : `Buyers offer ${formatOfferRange(value, value.currency)}`}
      </Text>
      <TrendLink trend={trend} onPress={onOpenHistory} />
    </Card>
  );
}

export function NoQuoteNotice() {
  return (
    <Notice message="No value yet: a metal in this catalyst has no price. Check again later." />
  );
}
