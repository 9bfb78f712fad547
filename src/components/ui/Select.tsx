import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useColors } from '../../context/theme';
import { useIsScreenReaderOn } from '../../hooks/useAccessibility';
import { RADIUS } from '../../utils/theme';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { SheetSelect, matchesOption, type SelectProps } from './SheetSelect';

/** Leaves some of the backdrop to tap, which closes the list. */
const LIST_TOP_MARGIN = 44;

/** `onChange` is not called for the option that is already selected. */
export function Select({ onChange, ...props }: SelectProps) {
  // VoiceOver sees the dropdown's whole list as one element, so screen readers get a sheet.
  const Picker = useIsScreenReaderOn() ? SheetSelect : DropdownSelect;

  function handleChange(value: string): void {
    if (value !== props.value) onChange(value);
  }

  return <Picker {...props} onChange={handleChange} />;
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
        // The library ignores its `modal` mode on what it takes for a tablet, such as a 720×1600
        // phone. `auto` is one layout everywhere, in which `containerStyle` pins the list to the top.
        mode="auto"
        dropdownPosition="bottom"
        autoScroll={false}
        search
        searchField="value"
        searchQuery={(searchText, optionValue) =>
          options.some(
            (option) => option.value === optionValue && matchesOption(option, searchText),
          )
        }
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors.muted}
        activeColor={colors.well}
        backgroundColor={colors.backdrop}
        renderRightIcon={() => <Icon name="chevron-down" color="muted" />}
        style={[fieldStyles.box, styles.trigger]}
        containerStyle={[styles.list, { top: top + LIST_TOP_MARGIN }]}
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
    position: 'absolute',
    maxHeight: '45%',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  search: { borderRadius: 10, borderColor: colors.line },
}));
