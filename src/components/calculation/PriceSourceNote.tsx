import type { Timestamp } from '@troyline/domain/days';
import { formatRounded } from '@troyline/domain/format';
import { BASE_CURRENCY } from '@troyline/domain/market';
import type { CurrentPrices } from '@troyline/domain/prices';
import { useNow } from '../../hooks/useNow';
import { formatInstant } from '../../utils/dates';
import { Text } from '../ui/Text';

export function PriceSourceNote({
  prices,
  quotedAt,
}: {
  prices: CurrentPrices;
  quotedAt: Timestamp | null | undefined;
}) {
  const now = useNow();
  const parts = [
    quotedAt && `Prices from ${formatInstant(quotedAt, now)}`,
    prices.currency !== BASE_CURRENCY &&
      `1 ${BASE_CURRENCY} = ${formatRounded(prices.perUsd, 4)} ${prices.currency}`,
  ];
  return (
    <Text size="caption" color="muted">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
