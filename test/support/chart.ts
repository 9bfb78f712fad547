import { buildChartGeometry } from '../../src/utils/chart/chartGeometry';
import { buildChartModel } from '../../src/utils/chart/chartModel';
import { buildChartYear } from '../../src/utils/chart/yearSeries';
import { buildViewerMarket } from '../../src/utils/viewerMarket';
import { toCatalystSubject, toListSubject } from '../../src/utils/watchlist/subjects';
import { CATALYST } from './fixtures';
import { TODAY, createMarketInputs } from './market';

export const CHART_SIZE = { width: 262, height: 200 };

/** Worth nothing while platinum is under about 331 USD. */
const PLATINUM_CATALYST = {
  id: 'catalyst',
  code: 'PT 1',
  monolithWeightKg: '1',
  ptGpt: '1000',
  pdGpt: '0',
  rhGpt: '0',
};

const SUBJECTS = [
  toListSubject({
    id: 'list',
    title: 'Yard',
    items: [{ catalyst: PLATINUM_CATALYST, quantity: 2, markdownPct: '50' }],
  }),
  toCatalystSubject(PLATINUM_CATALYST),
  toCatalystSubject({ ...CATALYST, id: 'threeMetals' }),
];

export function createViewerMarket(getPrices, options) {
  const inputs = createMarketInputs(getPrices, options);
  return buildViewerMarket(
    { ...inputs, receivedAt: `${inputs.days.at(-1)}T15:00:00.000Z` },
    inputs,
  );
}

/** `keys` are metals, and the ids of `SUBJECTS`. */
export function buildChart(
  getPrices,
  { keys = ['Pt'], range = 7, today = TODAY, serverDay = today, currency, ...overlays } = {},
) {
  const viewerMarket = createViewerMarket(getPrices, { today, currency });
  const year = buildChartYear(SUBJECTS, viewerMarket, viewerMarket.market, serverDay);
  const model = buildChartModel(year, keys, range);
  return {
    model,
    series: model.series[0],
    geometry: buildChartGeometry(model, CHART_SIZE, overlays),
  };
}
