import { REGION_CODES, getRegionAliases, getRegionName } from '@troyline/domain/regions';
import { toSortKey } from '@troyline/domain/text';
import { Select } from '../ui/Select';
import type { SelectProps } from '../ui/SheetSelect';

const REGION_OPTIONS = REGION_CODES.map((code) => ({
  value: code,
  label: getRegionName(code),
  aliases: getRegionAliases(code),
})).sort((left, right) => (toSortKey(left.label) < toSortKey(right.label) ? -1 : 1));

export function RegionSelect(props: Pick<SelectProps, 'value' | 'onChange'>) {
  return <Select label="Region" options={REGION_OPTIONS} {...props} />;
}
