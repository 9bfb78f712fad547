import { Children, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { CARD_BORDER_WIDTH, CARD_PADDING, RADIUS } from '../../utils/theme';

export function Card({ gap = 4, style, ...props }: ViewProps & { gap?: number }) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.sides, styles.top, styles.bottom, styles.padded, { gap }, style]}
    />
  );
}

interface CardSliceProps extends PropsWithChildren {
  index: number;
  count: number;
}

/** One row of a card, with its share of the border, so that a virtualized list can draw a card. */
export function CardSlice({ index, count, children }: CardSliceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, index === 0 && styles.top, index === count - 1 && styles.bottom]}>
      {index > 0 && <View style={styles.separator} />}
      {children}
    </View>
  );
}

/** A card with a hairline between its children. */
export function CardList({ children, ...props }: ViewProps) {
  const rows = Children.toArray(children);
  return (
    <View {...props}>
      {Children.map(rows, (row, index) => (
        <CardSlice index={index} count={rows.length}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sides: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: CARD_BORDER_WIDTH,
    borderRightWidth: CARD_BORDER_WIDTH,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  top: {
    borderTopWidth: CARD_BORDER_WIDTH,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  bottom: {
    borderBottomWidth: CARD_BORDER_WIDTH,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  padded: { paddingVertical: CARD_PADDING },
  separator: { height: 1, backgroundColor: colors.line },
}));
