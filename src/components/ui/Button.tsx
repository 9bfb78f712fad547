import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useColors } from '../../context/theme';
import { RADIUS } from '../../utils/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'ink',
  danger: 'down',
  link: 'brand',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isBusy,
  isDisabled,
  fill,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => void onPress()}
      style={[
        styles.content,
        variant !== 'link' && styles.box,
        styles[variant],
        fill && styles.fill,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && (
        <Icon name={icon} size={18} color={variant === 'secondary' ? 'brand' : color} />
      )}
      <Text font="bold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.brand, borderColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderColor: colors.line },
  danger: { backgroundColor: colors.card, borderColor: colors.line },
  link: { flexShrink: 1 },
  fill: { flexGrow: 1, minWidth: '45%' },
  label: { flexShrink: 1 },
}));
