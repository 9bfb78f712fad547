import type { PropsWithChildren } from 'react';
import { createThemedStyles } from '../../context/theme';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { CARD_PADDING, FONTS, FONT_SIZES, RADIUS } from '../../utils/theme';
import { Column } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** A highlighted word after the label. */
  tag?: string;
  hint?: string;
  /** Completes a sentence that starts with the label, such as `must not be empty`. */
  error?: string;
}

export function Field({ label, tag, hint, error, children }: PropsWithChildren<FieldProps>) {
  const message = error ? `${label} ${error}.` : hint;
  useAnnouncement(error && message);
  return (
    <Column gap={4}>
      <Text size="caption" color="muted">
        {label}
        {tag ? <Text size="caption" font="bold" color="brand">{` · ${tag}`}</Text> : null}
      </Text>
      {children}
      {message ? (
        // React Native maps `aria-live` on a View only.
        <Text size="caption" color={error ? 'down' : 'muted'} accessibilityLiveRegion="polite">
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.down },
  disabled: { backgroundColor: colors.well },
  text: { color: colors.ink, fontFamily: FONTS.regular, fontSize: FONT_SIZES.heading },
}));
