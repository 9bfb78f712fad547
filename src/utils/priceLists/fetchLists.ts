import { getPriceListEndpoint, listPriceListsEndpoint } from '@troyline/domain/api/priceLists';
import type { Pricing } from '@troyline/domain/regions';
import type { ApiClient } from '../apiClient';
import { mapNotFoundToNull } from '../errors';
import type { Snapshot } from './listStorage';
import type { LocalList } from './localLists';

/** Fetches every list's summary, and the items of each list that differs from `knownLists`. */
export async function fetchLists(
  api: ApiClient,
  pricing: Pricing,
  knownLists: LocalList[],
): Promise<Snapshot> {
  const { items: summaries, ...inputs } = await api.request(listPriceListsEndpoint, {
    querystring: pricing,
  });

  const lists: LocalList[] = [];
  for (const listed of summaries) {
    const known = knownLists.find((list) => list.id === listed.id);
    const latest =
      known?.summary?.version === listed.version
        ? { ...listed, items: known.items }
        : await api
            .request(getPriceListEndpoint, { params: { id: listed.id }, querystring: pricing })
            .catch(mapNotFoundToNull);
    if (!latest) continue;

    const { items, ...summary } = latest;
    const { id, title, shareUrl, updatedAt } = summary;
    lists.push({ id, title, shareUrl, updatedAt, items, summary });
  }
  return { lists, inputs: { ...inputs, requestedCurrency: pricing.currency } };
}
