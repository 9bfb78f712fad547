import { formatPrice } from '@troyline/domain/format';
import type { ListTotal } from '@troyline/domain/priceLists/totals';
import type { PropsWithChildren } from 'react';
import { useNow } from '../../hooks/useNow';
import { formatInstant } from '../../utils/dates';
import { Card } from '../ui/Card';
import { HeroAmount } from '../ui/HeroAmount';
import { Text } from '../ui/Text';

export function TotalCard({ listTotal, children }: PropsWithChildren<{ listTotal: ListTotal }>) {
  const now = useNow();
  const { total, currency, quotedAt } = listTotal;
  return (
    <Card>
      <Text size="caption" color="muted">
        Total{quotedAt && ` · ${formatInstant(quotedAt, now)}`}
      </Text>
      <HeroAmount text={formatPrice(total, currency)} />
      {children}
    </Card>
  );
}
