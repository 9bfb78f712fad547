import { markDifferences } from '@troyline/domain/search/markDifferences';
import { createThemedStyles } from '../../context/theme';
import { Text, type TextProps } from '../ui/Text';

interface MarkedCodeProps extends Pick<TextProps, 'size'> {
  code: string;
  query: string;
}

/** A close match's code, with the characters that differ from the query underlined. */
export function MarkedCode({ code, query, size }: MarkedCodeProps) {
  const styles = useStyles();
  return markDifferences(code, query).map(({ text, isDifferent }, index) =>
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
