import { BASE_CURRENCY } from '@troyline/domain/market';
import { useState } from 'react';
import type { CalculatorForm } from '../../hooks/useCalculator';
import { COST_FIELDS, DEDUCTION_FIELDS, PERCENTAGE_FIELDS } from '../../utils/calculator/settings';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CalculatorFields, ResetButton } from './CalculatorFields';

/** Starts closed, unless a field was left empty or invalid the last time. */
export function DeductionSection({ form, currency }: { form: CalculatorForm; currency: string }) {
  const [isOpen, setIsOpen] = useState(() =>
    DEDUCTION_FIELDS.some((name) => form.fields[name].value === null),
  );
  const isOverridden = form.hasOverride(DEDUCTION_FIELDS);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Card>
          <Row>
            <Column fill>
              <Text font="bold">Refiner's terms</Text>
              <Text size="caption" color={isOverridden ? 'brand' : 'muted'}>
                {isOverridden
                  ? 'Yours, kept for the calculator only'
                  : 'Recovery, moisture and costs'}
              </Text>
            </Column>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
          </Row>
        </Card>
      </Touchable>
      {isOpen && (
        <>
          <CalculatorFields form={form} names={PERCENTAGE_FIELDS} />
          {currency !== BASE_CURRENCY && (
            <Field label="Costs in">
              <Segmented
                label="Currency of the costs"
                options={[BASE_CURRENCY, currency]}
                value={form.units.costCurrency}
                onChange={(costCurrency) => form.setUnits({ costCurrency })}
              />
            </Field>
          )}
          <CalculatorFields form={form} names={COST_FIELDS} />
          <ResetButton form={form} names={DEDUCTION_FIELDS} label="Reset terms" />
        </>
      )}
    </>
  );
}
