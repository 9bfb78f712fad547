import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { createThemedStyles, useColors } from '../../context/theme';
import type { Scrub } from '../../hooks/useScrub';
import type { ChartGeometry, ChartLine } from '../../utils/chart/chartGeometry';
import type { ChartModel } from '../../utils/chart/chartModel';
import { formatPointDay } from '../../utils/chart/describeChart';
import { Text } from '../ui/Text';
import { ScrubbedString } from './ScrubbedText';

const DOT_SIZE = 12;

interface ChartCursorProps {
  scrub: Scrub;
  geometry: ChartGeometry;
  model: ChartModel;
}

/** Mounted only while scrubbing, so that a change of range has no cursor to update. */
export function ChartCursor(props: ChartCursorProps) {
  const isScrubbing = useStore(props.scrub.indexStore, (index) => index !== null);
  return isScrubbing ? <MovingCursor {...props} /> : null;
}

function MovingCursor({ scrub, geometry, model }: ChartCursorProps) {
  const styles = useStyles();
  const { sharedIndex } = scrub;
  const { plot, dayWidth, lines } = geometry;

  const cursorStyle = useAnimatedStyle(() => ({
    opacity: sharedIndex.get() === null ? 0 : 1,
    transform: [{ translateX: plot.left + (sharedIndex.get() ?? 0) * dayWidth }],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.cursor, cursorStyle]}>
        <View style={[styles.rule, { top: plot.top - 4, height: plot.bottom - plot.top + 4 }]} />
        {lines.map((line) => (
          <CursorDot key={line.key} line={line} sharedIndex={sharedIndex} />
        ))}
      </Animated.View>
      <CursorDate scrub={scrub} model={model} />
    </>
  );
}

function CursorDot({
  line,
  sharedIndex,
}: {
  line: ChartLine;
  sharedIndex: SharedValue<number | null>;
}) {
  const { ys, style } = line;
  const backgroundColor = useColors()[style.color];
  const positionStyle = useAnimatedStyle(() => {
    const y = ys[sharedIndex.get() ?? -1] ?? null;
    return { opacity: y === null ? 0 : 1, transform: [{ translateY: y ?? 0 }] };
  });
  return <Animated.View style={[useStyles().dot, { backgroundColor }, positionStyle]} />;
}

function CursorDate({ scrub, model }: Omit<ChartCursorProps, 'geometry'>) {
  function formatDayAt(dayIndex: number | null): string {
    const day = model.days[dayIndex ?? -1];
    return day ? formatPointDay(model, day, 'full') : '';
  }

  return (
    <Text
      size="caption"
      font="bold"
      align="center"
      allowFontScaling={false}
      style={useStyles().label}
      testID="chart-cursor"
    >
      <ScrubbedString scrub={scrub} format={formatDayAt} />
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cursor: { width: 1, pointerEvents: 'none' },
  rule: { position: 'absolute', left: -0.5, width: 1, backgroundColor: colors.muted },
  label: { position: 'absolute', left: 0, right: 0 },
  dot: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
