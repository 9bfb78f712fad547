import { toSortKey } from '@troyline/domain/text';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useColors } from '../../context/theme';
import { RADIUS } from '../../utils/theme';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';

/** Leaves some of the backdrop to tap, which closes the list. */
const LIST_TOP_MARGIN = 44;

interface Option {
  value: string;
  label: string;
}

export interface SelectProps {
  label: string;
  options: Option[];
  value: string;
  onChange: (value: string) => void;
}

function matchesSearch(searchText: string, label: string): boolean {
  return toSortKey(label).includes(toSortKey(searchText.trim()));
}

export function Select({ label, options, value, onChange }: SelectProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <Field label={label}>
      <Dropdown
        accessibilityLabel={label}
        data={options}
        value={value}
        onChange={(option: Option) => onChange(option.value)}
        labelField="label"
        valueField="value"
        mode="modal"
        autoScroll={false}
        search
        searchQuery={matchesSearch}
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors.muted}
        activeColor={colors.well}
        backgroundColor={colors.backdrop}
        renderRightIcon={() => <Icon name="chevron-down" color="muted" />}
        style={[fieldStyles.box, styles.trigger]}
        containerStyle={[styles.list, { marginTop: top + LIST_TOP_MARGIN }]}
        selectedTextStyle={fieldStyles.text}
        selectedTextProps={{ numberOfLines: 1 }}
        itemTextStyle={fieldStyles.text}
        inputSearchStyle={[fieldStyles.text, styles.search]}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  trigger: { justifyContent: 'center' },
  list: {
    maxHeight: 420,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  search: { borderRadius: 10, borderColor: colors.line },
}));
