import { REGION_CODES, getRegionName } from '@troyline/domain/regions';
import { toSortKey } from '@troyline/domain/text';
import sortBy from 'lodash/sortBy';
import { Select, type SelectProps } from '../ui/Select';

const REGION_OPTIONS = sortBy(
  REGION_CODES.map((code) => ({ value: code, label: getRegionName(code) })),
  ({ label }) => toSortKey(label),
);

export function RegionSelect(props: Pick<SelectProps, 'value' | 'onChange'>) {
  return <Select label="Region" options={REGION_OPTIONS} {...props} />;
}
