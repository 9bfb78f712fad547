import { formatNumber } from '@troyline/domain/format';
import { scaleLinear } from 'd3-scale';

interface ValueAxis {
  domain: [min: number, max: number];
  ticks: { value: number; label: string }[];
}

const TICK_COUNT = 4;
/** Keeps tick steps at a cent, or a hundredth of a percent, or more. */
const MIN_SPAN = 0.04;
const FLAT_LINE_MARGIN = 0.01;
const MARGIN_FRACTION = 0.06;

/** An axis fitted to `[min, max]`, with round tick values. A money axis never goes below zero. */
export function buildValueAxis([min, max]: [number, number], unit: 'money' | 'percent'): ValueAxis {
  const margin =
    max === min
      ? Math.max(Math.abs(max) * FLAT_LINE_MARGIN, 1)
      : Math.max((max - min) * MARGIN_FRACTION, MIN_SPAN);
  const lowerBound = unit === 'money' ? Math.max(0, min - margin) : min - margin;
  const domain: ValueAxis['domain'] = [lowerBound, max + margin];

  const scale = scaleLinear().domain(domain);
  const formatTick = scale.tickFormat(TICK_COUNT, 'f');
  const ticks = scale.ticks(TICK_COUNT).map((value) => {
    const text = formatNumber(formatTick(value));
    return { value, label: unit === 'money' ? text : `${value > 0 ? '+' : ''}${text}%` };
  });
  return { domain, ticks };
}
