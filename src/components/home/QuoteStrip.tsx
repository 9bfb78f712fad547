import { formatPrice } from '@troyline/domain/format';
import { createMetalAsset } from '@troyline/domain/history';
import type { Market } from '@troyline/domain/market';
import { METALS, METAL_NAMES, type Metal } from '@troyline/domain/metals';
import { computeTrend, type Period, type Trend } from '@troyline/domain/trend';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTextColumnWidth } from '../../hooks/useColumnWidth';
import { METAL_STYLES } from '../../utils/chart/seriesStyle';
import { describeMarketPeriod } from '../../utils/describePeriod';
import type { Resource } from '../../utils/resource';
import { FONT_SIZES, estimateTextWidth } from '../../utils/theme';
import { OwnStartNote } from '../chart/OwnStartNote';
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
  resource: Resource<{ market: Market }>;
  period: Period;
  onOpen: (metal: Metal) => void;
}

interface MetalTrend {
  metal: Metal;
  trend: Trend;
}

function listMetalTrends(market: Market, period: Period): MetalTrend[] {
  return METALS.filter((metal) => market.current.quotes[metal]).map((metal) => ({
    metal,
    trend: computeTrend(createMetalAsset(metal), market, period),
  }));
}

/** Three tiles side by side, or one under the other if an amount would not fit. */
export function QuoteStrip({ resource, period, onOpen }: QuoteStripProps) {
  const market = resource.value?.market;
  const tiles = useMemo(() => (market ? listMetalTrends(market, period) : []), [market, period]);
  const tileTextWidth = (useTextColumnWidth() - 2 * TILE_GAP) / 3 - 2 * (TILE_PADDING + 1);
  const amountWidths = tiles.map(({ trend }) =>
    estimateTextWidth(formatPrice(trend.value, trend.currency), FONT_SIZES.body),
  );
  const isStacked = Math.max(MIN_TILE_TEXT_WIDTH, ...amountWidths) > tileTextWidth;
  const periodText = describeMarketPeriod(market, period);

  return (
    <>
      <SectionHeader
        title="Metal prices"
        caption={periodText ? `per troy oz · ${periodText}` : 'per troy oz'}
      />
      <ResourceView resource={resource} skeletonHeights={[isStacked ? 202 : 112]}>
        {() =>
          tiles.length === 0 ? (
            <Notice message="There are no metal prices yet. You can still look up a catalyst's specification." />
          ) : (
            <Column gap={TILE_GAP} style={!isStacked && styles.sideBySide}>
              {tiles.map((tile) => (
                <Touchable
                  key={tile.metal}
                  onPress={() => onOpen(tile.metal)}
                  style={!isStacked && styles.third}
                >
                  <QuoteTile {...tile} isWide={isStacked} />
                </Touchable>
              ))}
            </Column>
          )
        }
      </ResourceView>
    </>
  );
}

function QuoteTile({ metal, trend, isWide }: MetalTrend & { isWide: boolean }) {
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
          <Text font="bold">{formatPrice(trend.value, trend.currency)}</Text>
          {trend.movement && <ChangeText change={trend.movement.change} />}
        </AmountLayout>
        <OwnStartNote trend={trend} />
      </Column>
      <Column fill={isWide} style={!isWide && styles.sparkline}>
        <WideSparkline trend={trend} height={30} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  third: { flex: 1 },
  tile: { flexGrow: 1, paddingHorizontal: TILE_PADDING, paddingVertical: TILE_PADDING },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  sparkline: { marginTop: 'auto' },
});
