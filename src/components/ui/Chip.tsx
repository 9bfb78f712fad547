import type { PropsWithChildren } from 'react';
import { ScrollView, View, type PressableProps } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { SCREEN_PADDING } from '../../utils/theme';
import { Touchable } from './Touchable';

interface ChipProps
  extends PropsWithChildren, Pick<PressableProps, 'aria-label' | 'role' | 'onPress'> {
  /** Makes the chip a toggle. */
  isChecked?: boolean;
}

export function Chip({ children, isChecked, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      {...props}
      aria-checked={isChecked}
      style={styles.target}
    >
      <View style={[styles.chip, isChecked && styles.checked]}>{children}</View>
    </Touchable>
  );
}

/** One line of chips that scrolls out to the screen's edges. */
export function ChipScroller({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: '100%', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 11,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  checked: { borderColor: colors.ink, backgroundColor: colors.card },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING, marginVertical: -4 },
  scrollerContent: { alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_PADDING },
}));
