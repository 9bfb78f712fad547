import type { PricingInputs } from '@troyline/domain/api/market';
import type { CalculationTable, MetalRow } from '@troyline/domain/calculationTable';
import { MAX_DISCOUNT_PCT, MIN_DISCOUNT_PCT } from '@troyline/domain/catalogValue';
import {
  formatMoney,
  formatNumber,
  formatOfferRange,
  formatRounded,
  formatSignedMoney,
} from '@troyline/domain/format';
import { METALS, METAL_NAMES } from '@troyline/domain/metals';
import { DEFAULT_REGION, getRegionName } from '@troyline/domain/regions';
import { METAL_STYLES } from '../../utils/chart/seriesStyle';
import { SeriesMarker } from '../chart/SeriesMarker';
import { Card, CardList } from '../ui/Card';
import { SplitRow } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface CalculationTableViewProps {
  table: CalculationTable;
  inputs: PricingInputs;
  totalLabel: string;
  /** Whether `table` was built with the user's deductions instead of those in `inputs`. */
  hasCustomDeductions?: boolean;
}

function describeMetalRow({ contentGpt, grams, perOz }: MetalRow, currency: string): string {
  const quote = perOz === null ? 'no price' : `${formatMoney(perOz, currency)}/oz`;
  return `${formatNumber(contentGpt)}\u00a0g/t · ${formatRounded(grams, 3)}\u00a0g · ${quote}`;
}

function describeDeductions(regionCode: string): string {
  return regionCode === DEFAULT_REGION
    ? 'Standard deductions'
    : `Deductions in ${getRegionName(regionCode)}`;
}

export function CalculationTableView({
  table,
  inputs,
  totalLabel,
  hasCustomDeductions,
}: CalculationTableViewProps) {
  const { currency } = inputs.prices;
  const { lines, metals, moisturePct } = table;

  const renderDeduction = (key: keyof typeof lines, title: string, caption: string) => (
    <ListRow
      title={title}
      caption={caption}
      value={formatSignedMoney(lines[key], currency)}
      testID={`line-${key}`}
    />
  );
  const refiningLosses = METALS.map((metal) => `${metal}\u00a0${metals[metal].refiningLossPct}%`);

  return (
    <>
      <CardList>
        {METALS.map((metal) => (
          <ListRow
            key={metal}
            leading={<SeriesMarker {...METAL_STYLES[metal]} />}
            title={METAL_NAMES[metal]}
            caption={describeMetalRow(metals[metal], currency)}
            value={formatMoney(lines[metal], currency)}
            testID={`line-${metal}`}
          />
        ))}
        <ListRow
          title={`Metal in ${formatRounded(table.monolithWeightKg, 3)} kg`}
          titleProps={{ font: 'bold' }}
          value={formatMoney(table.gross, currency)}
        />
      </CardList>

      <SectionHeader
        title={
          hasCustomDeductions ? 'Your deductions' : describeDeductions(inputs.deductions.regionCode)
        }
      />
      <CardList>
        {renderDeduction('refining', 'Refining loss', refiningLosses.join(' · '))}
        {renderDeduction('moisture', 'Moisture', `${moisturePct}%`)}
        {renderDeduction(
          'recycling',
          'Recycling',
          `${formatMoney(table.recyclingPerKg, currency)} per kg`,
        )}
        {renderDeduction('logistics', 'Logistics', 'per unit')}
        {table.belowRecoveryCost &&
          renderDeduction('floor', 'Below recovery cost', 'The value stops at zero')}
      </CardList>

      <Card>
        <SplitRow>
          <Text font="bold">{totalLabel}</Text>
          <Text size="title" font="bold" testID="table-total">
            {formatMoney(table.net, currency)}
          </Text>
        </SplitRow>
        {/* Buyers discount a value with the region's deductions. */}
        {!hasCustomDeductions && (
          <SplitRow>
            <Text
              size="caption"
              color="muted"
            >{`Buyers offer ${MIN_DISCOUNT_PCT}–${MAX_DISCOUNT_PCT}% below`}</Text>
            <Text size="caption">{formatOfferRange(table, currency)}</Text>
          </SplitRow>
        )}
      </Card>
    </>
  );
}
