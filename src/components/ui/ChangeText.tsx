import type { Change } from '@troyline/domain/money';
import { formatChange, formatChangeLabel } from '../../utils/describeChange';
import { Text, type TextProps } from './Text';

export const DIRECTION_COLORS = { up: 'up', down: 'down', flat: 'muted' } as const;

interface ChangeTextProps extends TextProps {
  change: Change;
  /** Shows the change in money as well as in percent. */
  currency?: string;
}

export function ChangeText({ change, currency, ...props }: ChangeTextProps) {
  return (
    <Text
      size="caption"
      color={DIRECTION_COLORS[change.direction]}
      aria-label={formatChangeLabel(change, currency)}
      {...props}
    >
      {formatChange(change, currency)}
    </Text>
  );
}
