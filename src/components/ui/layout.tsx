import { StyleSheet, View, type ViewProps } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps) {
  return <View {...props} style={[{ gap }, fill && styles.fill, style]} />;
}

export function Row({ gap = 8, fill, wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <View
      {...props}
      style={[styles.row, { gap }, fill && styles.fill, wrap && styles.wrap, style]}
    />
  );
}

/** A label and a value at opposite ends. The value moves to its own line if both do not fit. */
export function SplitRow({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, styles.wrap, styles.split, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  split: { justifyContent: 'space-between', columnGap: 12 },
});
