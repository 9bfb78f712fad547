import { StyleSheet } from 'react-native';
import type { CalculatorForm } from '../../hooks/useCalculator';
import type { FieldName } from '../../utils/calculator/fields';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { TextField, describeReading } from '../ui/TextField';

interface CalculatorFieldsProps {
  form: CalculatorForm;
  names: readonly FieldName[];
}

export function CalculatorFields({ form, names }: CalculatorFieldsProps) {
  return (
    <Row wrap style={styles.fields}>
      {names.map((name) => {
        const { label, unit, text, error, chosenReading, isOverridden } = form.fields[name];
        return (
          <Column key={name} style={styles.field}>
            <TextField
              label={label}
              tag={isOverridden ? 'yours' : undefined}
              number={{ unit: unit.symbol, magnitude: unit.magnitude }}
              value={text}
              error={error}
              // The field's range chooses the reading, so `TextField` must not describe its own.
              hint={chosenReading ? describeReading(chosenReading, unit.symbol) : ''}
              onChangeText={(typedText) => form.setText(name, typedText)}
              selectTextOnFocus
            />
          </Column>
        );
      })}
      {names.length % 2 === 1 && <Column style={styles.field} />}
    </Row>
  );
}

/** Shown once any of the fields differs from its prefill. */
export function ResetButton({ form, names, label }: CalculatorFieldsProps & { label: string }) {
  if (!form.hasOverride(names)) return null;
  return <Button variant="link" label={label} onPress={() => form.resetFields(names)} />;
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 160 },
});
