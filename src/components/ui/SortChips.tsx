import { Chip } from './Chip';
import { Row } from './layout';
import { Text } from './Text';

interface SortChipsProps<Option extends string> {
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  value: Option;
  onChange: (option: Option) => void;
}

export function SortChips<Option extends string>({
  options,
  optionLabels,
  value,
  onChange,
}: SortChipsProps<Option>) {
  return (
    <Row wrap gap={6} rowGap={0} role="radiogroup" aria-label="Sort by">
      <Text size="caption" color="muted">
        Sort
      </Text>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          isChecked={option === value}
          onPress={() => onChange(option)}
        >
          <Text size="caption" font={option === value ? 'bold' : 'regular'}>
            {optionLabels[option]}
          </Text>
        </Chip>
      ))}
    </Row>
  );
}
