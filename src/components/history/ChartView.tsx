import { MAX_DISCOUNT_PCT, MIN_DISCOUNT_PCT } from '@troyline/domain/catalogValue';
import clamp from 'lodash/clamp';
import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useScrub } from '../../hooks/useScrub';
import type { ChartModel } from '../../utils/chart/chartModel';
import { PriceChart } from '../chart/PriceChart';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { Headline } from './Headline';
import { Legend } from './Legend';
import { SeriesFigures } from './SeriesFigures';
import { StartDayNote } from './StartDayNote';

/** The chart takes the height that the header, readouts and range picker leave free. */
const HEIGHT_OF_OTHER_BLOCKS = 500;
const OFFER_SWITCH_HEIGHT = 48;
const MIN_CHART_HEIGHT = 200;
const MAX_CHART_HEIGHT = 380;

interface ChartViewProps {
  model: ChartModel;
  hasOfferBand: boolean;
  onOfferBandChange: (hasOfferBand: boolean) => void;
  rangePicker: ReactNode;
}

export function ChartView({ model, hasOfferBand, onOfferBandChange, rangePicker }: ChartViewProps) {
  const scrub = useScrub(model.range);
  // The figures are drawn just after the chart, so a change of range shows at once.
  const figuresModel = useDeferredValue(model);
  const onlySeries = model.isComparison ? undefined : model.series[0];
  const isOneCatalyst = onlySeries?.kind === 'catalyst';
  const takenHeight = HEIGHT_OF_OTHER_BLOCKS + (isOneCatalyst ? OFFER_SWITCH_HEIGHT : 0);
  const freeHeight = useWindowDimensions().height - takenHeight;
  // The legend has to be in view while the chart is scrubbed.
  const isShortScreen = freeHeight < MIN_CHART_HEIGHT;
  const legend = model.isComparison && <Legend model={model} scrub={scrub} />;

  return (
    <>
      {onlySeries && <Headline model={model} series={onlySeries} scrub={scrub} />}
      <Card>
        <PriceChart
          model={model}
          scrub={scrub}
          height={clamp(freeHeight, MIN_CHART_HEIGHT, MAX_CHART_HEIGHT)}
          hasOfferBand={hasOfferBand && isOneCatalyst}
        />
        {model.isComparison && <StartDayNote model={model} />}
        {isOneCatalyst && (
          <SwitchRow
            label="Show what buyers offer"
            caption={`An estimate, shaded ${MIN_DISCOUNT_PCT}–${MAX_DISCOUNT_PCT}% below the value`}
            isOn={hasOfferBand}
            onChange={onOfferBandChange}
          />
        )}
      </Card>
      {isShortScreen && legend}
      {rangePicker}
      {!isShortScreen && legend}
      <SeriesFigures model={figuresModel} />
    </>
  );
}
