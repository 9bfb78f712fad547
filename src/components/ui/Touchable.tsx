import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '../../utils/theme';

type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
