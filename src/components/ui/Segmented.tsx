import { View } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { RADIUS } from '../../utils/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Option extends string | number> {
  label: string;
  options: readonly Option[];
  optionLabels?: Record<Option, string>;
  value: Option;
  onChange: (option: Option) => void;
}

export function Segmented<Option extends string | number>(props: SegmentedProps<Option>) {
  const { label, options, optionLabels, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              align="center"
              font={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'ink' : 'muted'}
            >
              {optionLabels?.[option] ?? option}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS, backgroundColor: colors.well },
  segment: { flex: 1, borderRadius: RADIUS, borderWidth: 3, borderColor: colors.well },
  selected: { backgroundColor: colors.segment },
}));
