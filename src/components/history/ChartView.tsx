import { MAX_DISCOUNT_PCT, MIN_DISCOUNT_PCT } from '@troyline/domain/catalogValue';
import { RANGES } from '@troyline/domain/ranges';
import clamp from 'lodash/clamp';
import { useDeferredValue, useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { useWatchlist } from '../../context/watchlist';
import { useScrub } from '../../hooks/useScrub';
import type { ChartModel } from '../../utils/chart/chartModel';
import { listReferences } from '../../utils/chart/referenceLines';
import type { Selection } from '../../utils/chart/selection';
import { PeriodPicker } from '../chart/PeriodPicker';
import { PriceChart } from '../chart/PriceChart';
import { Body } from '../ui/Body';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { Headline } from './Headline';
import { LEGEND_ROW_HEIGHT, Legend } from './Legend';
import { SeriesDetails } from './SeriesDetails';
import { StartDayNote } from './StartDayNote';

/** The chart takes the height that the system's bars, header, chips and ranges leave free. */
const HEIGHT_OF_OTHER_BLOCKS = 400;
/** The headline and the offer switch. */
const SINGLE_SERIES_HEIGHT = 130;
const MIN_CHART_HEIGHT = 190;
const MAX_CHART_HEIGHT = 380;

/** `children` are the chips and notices. */
export interface HistoryViewProps extends PropsWithChildren {
  model: ChartModel;
  selection: Selection;
  onChange: (selection: Selection) => void;
  onRefresh: () => Promise<unknown>;
}

export function ChartView({ model, selection, onChange, onRefresh, children }: HistoryViewProps) {
  const scrub = useScrub(model.range);
  // The details are drawn just after the chart, so the chart and a change of range show at once.
  const detailsModel = useDeferredValue<ChartModel | null>(model, null);
  const onlySeries = model.isComparison ? undefined : model.series[0];
  const watch = useWatchlist().watchlist.find(({ id }) => id === onlySeries?.key);
  const references = useMemo(() => listReferences(watch, model.currency), [watch, model.currency]);
  const readoutHeight = onlySeries ? SINGLE_SERIES_HEIGHT : model.series.length * LEGEND_ROW_HEIGHT;
  const freeHeight = useWindowDimensions().height - HEIGHT_OF_OTHER_BLOCKS - readoutHeight;

  return (
    <Body onRefresh={onRefresh}>
      {children}
      {/* Above the chart, the amounts stay in view and clear of the finger. */}
      {onlySeries ? (
        <Headline model={model} series={onlySeries} scrub={scrub} />
      ) : (
        <Legend model={model} scrub={scrub} />
      )}
      <Card>
        <PriceChart
          model={model}
          scrub={scrub}
          height={clamp(freeHeight, MIN_CHART_HEIGHT, MAX_CHART_HEIGHT)}
          hasOfferBand={selection.hasOfferBand}
          references={references}
        />
        {model.isComparison && <StartDayNote model={model} />}
        {onlySeries?.subject && (
          <SwitchRow
            label="Show what buyers offer"
            caption={`An estimate, ${MIN_DISCOUNT_PCT}–${MAX_DISCOUNT_PCT}% below catalog value`}
            isOn={selection.hasOfferBand}
            onChange={(hasOfferBand) => onChange({ ...selection, hasOfferBand })}
          />
        )}
      </Card>
      <PeriodPicker
        options={RANGES}
        value={selection.range}
        onChange={(range) => onChange({ ...selection, range })}
      />
      {detailsModel && <SeriesDetails model={detailsModel} />}
    </Body>
  );
}
