import clamp from 'lodash/clamp';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scrub } from '../../hooks/useScrub';
import type { ChartModel } from '../../utils/chart/chartModel';
import { formatChartLabel, formatDayLabel } from '../../utils/chart/describeChart';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Days moved by each screen-reader action and key. */
const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
  Home: -Infinity,
  End: Infinity,
};

/** An invisible slider over the chart, with a spoken summary and day-by-day stepping. */
export function DayStepper({ model, scrub }: { model: ChartModel; scrub: Scrub }) {
  const [steppedDay, setSteppedDay] = useState('');
  const lastIndex = model.days.length - 1;
  const dayIndex = model.days.includes(steppedDay) ? model.days.indexOf(steppedDay) : lastIndex;
  const summary = useMemo(() => formatChartLabel(model), [model]);

  function selectIndex(index: number | null): void {
    setSteppedDay(model.days[index ?? -1] ?? '');
    scrub.selectIndex(index);
  }

  function applyStep(actionOrKey: string): boolean {
    const step = STEPS[actionOrKey];
    if (step !== undefined) selectIndex(clamp(dayIndex + step, 0, lastIndex));
    return step !== undefined;
  }

  // React Native's types do not list the keyboard events that a view receives on the web.
  const keyboardProps = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key === 'Escape') selectIndex(null);
      else if (applyStep(event.key)) event.preventDefault();
    },
  };

  return (
    <View
      {...keyboardProps}
      accessible
      tabIndex={0}
      // iOS offers the swipe actions for this role, but not for `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={dayIndex}
      aria-valuetext={formatDayLabel(model, dayIndex)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => applyStep(nativeEvent.actionName)}
      onBlur={() => selectIndex(null)}
      style={StyleSheet.absoluteFill}
    />
  );
}
