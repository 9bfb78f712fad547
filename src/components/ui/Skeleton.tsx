import { View } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { RADIUS } from '../../utils/theme';
import { Column } from './layout';

/** Holds the place of cards with these heights, so nothing jumps when they arrive. */
export function Skeleton({ heights }: { heights: number[] }) {
  const styles = useStyles();
  return (
    <Column gap={12} accessible role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: RADIUS, backgroundColor: colors.well },
}));
