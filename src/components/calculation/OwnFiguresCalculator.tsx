import type { PricingInputs } from '@troyline/domain/api/market';
import { buildCalculationTable } from '@troyline/domain/calculationTable';
import { formatMoney } from '@troyline/domain/format';
import type { Assay } from '@troyline/domain/value';
import { StyleSheet } from 'react-native';
import { useOwnFigures } from '../../hooks/useOwnFigures';
import { SCREEN_PADDING } from '../../utils/theme';
import { Body } from '../ui/Body';
import { Card } from '../ui/Card';
import { HeroAmount } from '../ui/HeroAmount';
import { PriceNotices } from '../ui/PriceNotices';
import { Text } from '../ui/Text';
import { CalculationTableView } from './CalculationTableView';
import { OwnFigureFields } from './OwnFigureFields';
import { PriceSourceNote } from './PriceSourceNote';

interface OwnFiguresCalculatorProps {
  inputs: PricingInputs;
  catalogAssay: Assay | undefined;
}

/** The value stays above the scrolling fields, so it is in view while the keyboard is open. */
export function OwnFiguresCalculator({ inputs, catalogAssay }: OwnFiguresCalculatorProps) {
  const form = useOwnFigures(catalogAssay, inputs.prices);
  const { formulaInputs, quotedAt } = form;
  const { currency } = inputs.prices;
  const table =
    formulaInputs &&
    buildCalculationTable(formulaInputs.assay, inputs.deductions, formulaInputs.prices);
  const totalLabel = form.isAnyOwn ? 'Value with your figures' : 'Catalog value';
  const prompt = formulaInputs
    ? 'Type a price for each metal in it'
    : 'Type the weight and the metal content';

  return (
    <>
      <Card aria-live="polite" style={styles.result}>
        <Text size="caption" color="muted">
          {table ? totalLabel : prompt}
        </Text>
        <HeroAmount>{table ? formatMoney(table.net, currency) : '–'}</HeroAmount>
      </Card>
      <Body>
        <PriceNotices quotedAt={quotedAt} />
        <OwnFigureFields form={form} />
        {table && <CalculationTableView table={table} inputs={inputs} totalLabel={totalLabel} />}
        <PriceSourceNote prices={inputs.prices} quotedAt={quotedAt} />
      </Body>
    </>
  );
}

const styles = StyleSheet.create({
  result: { gap: 0, marginHorizontal: SCREEN_PADDING, marginBottom: 8, paddingVertical: 8 },
});
