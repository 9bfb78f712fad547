import type { Catalyst } from '@troyline/domain/api/catalog';
import { formatNumber, formatRounded } from '@troyline/domain/format';
import upperFirst from 'lodash/upperFirst';
import { CardList } from '../ui/Card';
import { FactRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function SpecificationTable({ catalyst }: { catalyst: Catalyst }) {
  const weight = `${formatRounded(catalyst.monolithWeightKg, 3)} kg`;
  const contents = [catalyst.ptGpt, catalyst.pdGpt, catalyst.rhGpt].map(formatNumber);
  const facts = {
    'Car brand': catalyst.brand,
    'Car models': catalyst.carModels.join(', '),
    'Also stamped': catalyst.serialAliases.join(', '),
    Manufacturer: catalyst.manufacturer,
    Monolith: catalyst.monolithType ? `${upperFirst(catalyst.monolithType)} · ${weight}` : weight,
    'Body metal': catalyst.bodyMetal,
    'Pt · Pd · Rh': `${contents.join(' · ')} g/t`,
  };
  return (
    <>
      <SectionHeader title="Specification" />
      <CardList>
        {Object.entries(facts).map(
          ([label, value]) => value !== '' && <FactRow key={label} label={label} value={value} />,
        )}
      </CardList>
    </>
  );
}
