import { includesText } from '@troyline/domain/text';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useColors } from '../../context/theme';
import { useIsScreenReaderOn } from '../../hooks/useAccessibility';
import { RADIUS } from '../../utils/theme';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { SheetSelect, type SelectProps } from './SheetSelect';

/** Leaves some of the backdrop to tap, which closes the list. */
const LIST_TOP_MARGIN = 44;

/** VoiceOver sees the dropdown's whole list as one element, so screen readers get a sheet. */
export function Select(props: SelectProps) {
  return useIsScreenReaderOn() ? <SheetSelect {...props} /> : <DropdownSelect {...props} />;
}

function DropdownSelect({ label, options, value, onChange }: SelectProps) {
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
        onChange={(option: { value: string }) => onChange(option.value)}
        labelField="label"
        valueField="value"
        mode="modal"
        autoScroll={false}
        search
        searchQuery={(searchText, optionLabel) => includesText(optionLabel, searchText)}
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
    maxHeight: '48%',
    marginBottom: 'auto',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  search: { borderRadius: 10, borderColor: colors.line },
}));
