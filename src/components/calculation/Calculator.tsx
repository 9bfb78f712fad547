import type { PricingInputs } from '@troyline/domain/api/market';
import { formatMoney } from '@troyline/domain/format';
import { METALS } from '@troyline/domain/metals';
import { ASSAY_FIELDS, type Assay } from '@troyline/domain/value';
import { StyleSheet } from 'react-native';
import { useCalculator } from '../../hooks/useCalculator';
import { CONTENT_UNITS, DEDUCTION_FIELDS, WEIGHT_UNITS } from '../../utils/calculator/settings';
import { SCREEN_PADDING } from '../../utils/theme';
import { Body } from '../ui/Body';
import { Card } from '../ui/Card';
import { HeroAmount } from '../ui/HeroAmount';
import { Column, LIVE_REGION_PROPS, Row } from '../ui/layout';
import { PriceNotices } from '../ui/PriceNotices';
import { SectionHeader } from '../ui/SectionHeader';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { CalculationTableView } from './CalculationTableView';
import { CalculatorFields, ResetButton } from './CalculatorFields';
import { DeductionSection } from './DeductionSection';
import { PriceSourceNote } from './PriceSourceNote';

interface CalculatorProps {
  inputs: PricingInputs;
  catalogAssay: Assay | undefined;
}

/** The value stays above the scrolling fields, so it is in view while the keyboard is open. */
export function Calculator({ inputs, catalogAssay }: CalculatorProps) {
  const form = useCalculator(catalogAssay, inputs);
  const { table, prompt, quotedAt, units } = form;
  const { currency } = inputs.prices;
  const fields = Object.values(form.fields);
  const totalLabel = fields.some(({ isOverridden }) => isOverridden)
    ? 'Value with your figures'
    : 'Catalog value';

  return (
    <>
      <Card {...LIVE_REGION_PROPS} style={styles.result} testID="calculator-result">
        <Text size="caption" color={fields.some(({ error }) => error) ? 'down' : 'muted'}>
          {prompt ?? totalLabel}
        </Text>
        <HeroAmount text={table ? formatMoney(table.net, currency) : '–'} />
      </Card>
      <Body>
        <PriceNotices quotedAt={quotedAt} />

        <SectionHeader title="Monolith">
          <ResetButton form={form} names={ASSAY_FIELDS} label="Reset monolith" />
        </SectionHeader>
        <Row>
          <Column fill>
            <Segmented
              label="Weight unit"
              options={WEIGHT_UNITS}
              value={units.weightUnit}
              onChange={(weightUnit) => form.setUnits({ weightUnit })}
            />
          </Column>
          <Column fill>
            <Segmented
              label="Content unit"
              options={CONTENT_UNITS}
              value={units.contentUnit}
              onChange={(contentUnit) => form.setUnits({ contentUnit })}
            />
          </Column>
        </Row>
        <CalculatorFields form={form} names={ASSAY_FIELDS} />

        <SectionHeader title="Metal prices">
          <ResetButton form={form} names={METALS} label="Reset prices" />
        </SectionHeader>
        <CalculatorFields form={form} names={METALS} />

        <DeductionSection form={form} currency={currency} />

        {table && (
          <>
            <SectionHeader title="How it's calculated" />
            <CalculationTableView
              table={table}
              inputs={inputs}
              totalLabel={totalLabel}
              hasCustomDeductions={form.hasOverride(DEDUCTION_FIELDS)}
            />
          </>
        )}
        <PriceSourceNote prices={inputs.prices} quotedAt={quotedAt} />
      </Body>
    </>
  );
}

const styles = StyleSheet.create({
  result: { gap: 0, marginHorizontal: SCREEN_PADDING, marginBottom: 8, paddingVertical: 8 },
});
