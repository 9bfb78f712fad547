import type { LatestQuote, LatestQuotes } from '@troyline/domain/api/market';
import { formatMoney } from '@troyline/domain/format';
import { METAL_NAMES, type Metal } from '@troyline/domain/metals';
import { computeChange } from '@troyline/domain/money';
import { StyleSheet } from 'react-native';
import type { Resource } from '../../hooks/useResource';
import { useTextColumnWidth } from '../../hooks/useColumnWidth';
import { METAL_STYLES } from '../../utils/chart/seriesStyle';
import { formatDay } from '../../utils/dates';
import { FONT_SIZES, estimateTextWidth } from '../../utils/theme';
import { SeriesMarker } from '../chart/SeriesMarker';
import { WideSparkline } from '../chart/Sparkline';
import { Card } from '../ui/Card';
import { ChangeText } from '../ui/ChangeText';
import { Column, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { ResourceView } from '../ui/ResourceView';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TILE_GAP = 8;
const TILE_PADDING = 9;
const MIN_TILE_TEXT_WIDTH = 76;

interface QuoteStripProps {
  resource: Resource<LatestQuotes>;
  onOpen: (metal: Metal) => void;
}

function describePreviousDay({ previousDay, previousPerOz }: LatestQuote): string | null {
  return previousDay && previousPerOz && `since ${formatDay(previousDay, 'weekday')}`;
}

/** Three tiles side by side, or one under the other if an amount would not fit. */
export function QuoteStrip({ resource, onOpen }: QuoteStripProps) {
  const tileTextWidth = (useTextColumnWidth() - 2 * TILE_GAP) / 3 - 2 * (TILE_PADDING + 1);
  const { quotes = [], currency = '' } = resource.value ?? {};
  const amountWidths = quotes.map(({ perOz }) =>
    estimateTextWidth(formatMoney(perOz, currency), FONT_SIZES.body),
  );
  const isStacked = Math.max(MIN_TILE_TEXT_WIDTH, ...amountWidths) > tileTextWidth;

  const previousDays = new Set(quotes.map(describePreviousDay));
  const [sharedPreviousDay] = previousDays.size === 1 ? previousDays : [];

  return (
    <>
      <SectionHeader
        title="Metal prices"
        caption={sharedPreviousDay ? `per troy oz · ${sharedPreviousDay}` : 'per troy oz'}
      />
      <ResourceView resource={resource} skeletonHeights={[isStacked ? 202 : 112]}>
        {() =>
          quotes.length === 0 ? (
            <Notice message="There are no metal prices yet. You can still look up a catalyst's specification." />
          ) : (
            <Column gap={TILE_GAP} style={!isStacked && styles.sideBySide}>
              {quotes.map((quote) => (
                <Touchable
                  key={quote.metal}
                  onPress={() => onOpen(quote.metal)}
                  style={!isStacked && styles.third}
                >
                  <QuoteTile
                    quote={quote}
                    currency={currency}
                    isWide={isStacked}
                    namesPreviousDay={!sharedPreviousDay}
                  />
                </Touchable>
              ))}
            </Column>
          )
        }
      </ResourceView>
    </>
  );
}

interface QuoteTileProps {
  quote: LatestQuote;
  currency: string;
  isWide: boolean;
  namesPreviousDay: boolean;
}

function QuoteTile({ quote, currency, isWide, namesPreviousDay }: QuoteTileProps) {
  const { metal, perOz, previousPerOz, sparkline } = quote;
  const AmountLayout = isWide ? Row : Column;
  return (
    <Card style={[styles.tile, isWide && styles.wideTile]}>
      <Column gap={2}>
        <Row gap={6}>
          <SeriesMarker {...METAL_STYLES[metal]} />
          <Text size="caption" font="bold">
            {METAL_NAMES[metal]}
          </Text>
        </Row>
        <AmountLayout>
          <Text font="bold">{formatMoney(perOz, currency)}</Text>
          {previousPerOz !== null && <ChangeText change={computeChange(previousPerOz, perOz)} />}
        </AmountLayout>
        {namesPreviousDay && (
          <Text size="caption" color="muted">
            {describePreviousDay(quote)}
          </Text>
        )}
      </Column>
      <Column fill={isWide}>
        <WideSparkline values={sparkline} color={METAL_STYLES[metal].color} height={30} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  third: { flex: 1 },
  tile: { flexGrow: 1, paddingHorizontal: TILE_PADDING, paddingVertical: TILE_PADDING },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
