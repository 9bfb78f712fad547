import { METALS, METAL_NAMES } from '@troyline/domain/metals';
import { StyleSheet } from 'react-native';
import type { OwnFiguresForm } from '../../hooks/useOwnFigures';
import { CONTENT_UNITS, WEIGHT_UNITS, type Figure } from '../../utils/ownFigures';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { SectionHeader } from '../ui/SectionHeader';
import { Segmented } from '../ui/Segmented';
import { TextField } from '../ui/TextField';

/** An empty hint line, so that a field keeps its height when it starts to show what it read. */
const BLANK_HINT = '\u00a0';

export function OwnFigureFields({ form }: { form: OwnFiguresForm }) {
  const renderField = (label: string, figure: Figure) => (
    <Column key={figure.name} style={styles.field}>
      <TextField
        label={label}
        tag={figure.isOwn ? 'yours' : undefined}
        number={figure}
        value={figure.text}
        error={figure.error}
        hint={figure.value === null ? BLANK_HINT : undefined}
        onChangeText={(text) => form.setText(figure.name, text)}
        selectTextOnFocus
      />
    </Column>
  );

  const renderReset = (label: string, figures: Figure[]) =>
    figures.some(({ isOwn, error }) => isOwn || error) && (
      <Button
        variant="link"
        label={label}
        onPress={() => form.resetFigures(figures.map(({ name }) => name))}
      />
    );

  return (
    <>
      <SectionHeader title="Monolith">
        {renderReset('Reset monolith', [form.weight, ...Object.values(form.contents)])}
      </SectionHeader>
      <Row>
        <Column fill>
          <Segmented
            label="Weight unit"
            options={WEIGHT_UNITS}
            value={form.weightUnit}
            onChange={(weightUnit) => form.setUnits({ weightUnit })}
          />
        </Column>
        <Column fill>
          <Segmented
            label="Content unit"
            options={CONTENT_UNITS}
            value={form.contentUnit}
            onChange={(contentUnit) => form.setUnits({ contentUnit })}
          />
        </Column>
      </Row>
      <Row wrap style={styles.fields}>
        {renderField('Weight', form.weight)}
        {METALS.map((metal) => renderField(METAL_NAMES[metal], form.contents[metal]))}
      </Row>

      <SectionHeader title="Metal prices">
        {renderReset('Reset prices', Object.values(form.prices))}
      </SectionHeader>
      <Row wrap style={styles.fields}>
        {METALS.map((metal) => renderField(`${METAL_NAMES[metal]} price`, form.prices[metal]))}
        <Column style={styles.field} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 150 },
});
