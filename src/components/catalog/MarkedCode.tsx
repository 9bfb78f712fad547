import type { CodeSegment } from '@troyline/domain/search/markDifferences';
import { createThemedStyles } from '../../context/theme';
import { Text, type TextProps } from '../ui/Text';

interface MarkedCodeProps extends Pick<TextProps, 'size'> {
  segments: CodeSegment[];
}

/** A close match's code, or the typed text, with the characters that differ underlined. */
export function MarkedCode({ segments, size }: MarkedCodeProps) {
  const styles = useStyles();
  return segments.map(({ text, isDifferent }, index) =>
    isDifferent ? (
      <Text
        key={index}
        size={size}
        font="monoBold"
        color="brand"
        style={styles.mark}
        testID="code-difference"
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { backgroundColor: colors.brandTint, textDecorationLine: 'underline' },
}));
