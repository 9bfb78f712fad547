import { StyleSheet, View, type ViewProps } from 'react-native';

/** For a view whose changes are spoken. Android would flatten its children out of the region. */
export const LIVE_REGION_PROPS = { 'aria-live': 'polite', collapsable: false } as const;

interface LayoutProps extends ViewProps {
  gap?: number;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps) {
  return <View {...props} style={[{ gap }, fill && styles.fill, style]} />;
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  /** The gap between wrapped lines. */
  rowGap?: number;
}

export function Row({ gap = 8, rowGap = gap, fill, wrap, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: gap, rowGap },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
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
