import { getHistoryEndpoint, type History, type HistorySeries } from '@troyline/domain/api/history';
import { memoizeByIdentity } from '@troyline/domain/memoize';
import { compileSerializer } from '../http/schemaCompilers';

const historySchema = getHistoryEndpoint.schema.response[200];

const serializeOtherFields = compileSerializer({ schema: historySchema.omit({ series: true }) });
const serializeSeries = memoizeByIdentity<HistorySeries, string>(
  compileSerializer({ schema: historySchema.shape.series.element }),
);

/** Replies share the metals' series, which make up most of their bytes, so each is written once. */
export function serializeHistory(history: History): string {
  const openObject = serializeOtherFields(history).slice(0, -1);
  return `${openObject},"series":[${history.series.map(serializeSeries).join()}]}`;
}
