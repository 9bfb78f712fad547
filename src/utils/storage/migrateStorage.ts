import type { CatalystRecord } from '@troyline/domain/api/catalog';
import { listRangeDays, toDay, type Timestamp } from '@troyline/domain/days';
import { METALS, mapMetals } from '@troyline/domain/metals';
import { YEAR_RANGE } from '@troyline/domain/ranges';
import type { Pricing } from '@troyline/domain/regions';
import { toSearchKey } from '@troyline/domain/search/keys';
import { ASSAY_FIELDS } from '@troyline/domain/value';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import type { StoredMarket } from '../viewerMarket';
import { mergeCatalysts, pickCatalysts, type CatalystsById } from './catalystStore';
import type { DeviceStorage, StorageEntry } from './deviceStorage';
import { ENTRIES } from './entries';
import {
  LIST_INDEX_KEY,
  RESPONSE_CACHE_KEY,
  readResponseCaches,
  type CachedPrices,
} from './readResponseCaches';

function findNewestQuoteTime({ prices }: CachedPrices): Timestamp | undefined {
  return METALS.flatMap((metal) => prices.quotes[metal]?.quotedAt ?? [])
    .sort()
    .at(-1);
}

/** A market of one day, from the newest prices. Those for `chosenPricing` win a tie. */
function buildOneDayMarket(
  candidates: CachedPrices[],
  chosenPricing: Pricing | null,
): StoredMarket | null {
  const [newest] = orderBy(
    candidates.filter(findNewestQuoteTime),
    [findNewestQuoteTime, ({ pricing }) => isMatch(chosenPricing ?? {}, pricing)],
    ['desc', 'desc'],
  );
  const receivedAt = newest && findNewestQuoteTime(newest);
  if (!receivedAt) return null;

  const { prices, deductions, pricing } = newest;
  const days = listRangeDays(toDay(receivedAt), YEAR_RANGE);
  const toColumn = (price: string | null = null) =>
    days.map((_, index) => (index === YEAR_RANGE ? price : null));
  return {
    version: '',
    receivedAt,
    region: pricing.region ?? chosenPricing?.region ?? deductions.regionCode,
    currency: pricing.currency ?? prices.currency,
    days,
    usdPerOz: mapMetals((metal) => toColumn(prices.quotes[metal]?.usdPerOz)),
    quotedAt: mapMetals((metal) => prices.quotes[metal]?.quotedAt ?? null),
    rates: { [prices.currency]: toColumn(prices.perUsd) },
    deductions,
  };
}

type ResponseCaches = Awaited<ReturnType<typeof readResponseCaches>>;

/** Home fetched the rows of `watchlist` at every start, so their assays and withdrawals win. */
function collectCatalysts(
  { viewed, watched, withdrawnIds, searches }: ResponseCaches,
  watchlist: { id: string }[],
): CatalystsById {
  const recentFirst = [...viewed, ...watched, ...searches.flatMap(({ items }) => items)];
  const records = recentFirst.map((record): CatalystRecord => {
    if (!watchlist.some(({ id }) => id === record.id)) return record;
    const row = watched.find(({ id }) => id === record.id);
    return { ...record, ...pick(row, ASSAY_FIELDS), isWithdrawn: withdrawnIds.includes(record.id) };
  });
  return mergeCatalysts(new Map(), records.reverse());
}

/**
 * Turns the responses that release 1.0.0 cached into the market and the catalyst store. They are
 * removed only once every replacement reads back, so an interrupted migration runs again.
 */
export async function migrateStorage(storage: DeviceStorage): Promise<void> {
  const keys = await storage.listKeys();
  const oldKeys = keys.filter((key) => RESPONSE_CACHE_KEY.test(key));
  const needsListPrices =
    !keys.includes(ENTRIES.market.key) && keys.some((key) => LIST_INDEX_KEY.test(key));
  if (oldKeys.length === 0 && !needsListPrices) return;

  const caches = await readResponseCaches(storage);
  const watchlist = (await storage.readEntry(ENTRIES.watchlist)) ?? [];
  const catalystsById = collectCatalysts(caches, watchlist);
  const toRecords = (items: { id: string }[]) =>
    pickCatalysts(
      catalystsById,
      items.map(({ id }) => id),
    );

  const pricing = await storage.readEntry(ENTRIES.pricing);
  const recentSearches = ((await storage.readEntry(ENTRIES.recentSearches)) ?? []).map((search) => {
    const searchKey = toSearchKey(search.mode + search.q);
    const page = caches.searches.find(({ subject = '' }) => toSearchKey(subject) === searchKey);
    return page ? { resultIds: page.items.map(({ id }) => id), ...search } : search;
  });
  const resultIds = recentSearches.flatMap((search) => search.resultIds ?? []);

  async function writeAndVerify<Value>(entry: StorageEntry<Value>, value: Value): Promise<boolean> {
    await storage.writeEntry(entry, value);
    return isEqual(await storage.readEntry(entry), value);
  }

  /** What an earlier, incomplete run and the use of the app since have stored is kept. */
  async function addCatalysts(entry: StorageEntry<CatalystRecord[]>, records: CatalystRecord[]) {
    const stored = (await storage.readEntry(entry)) ?? [];
    const added = records.filter(({ id }) => !stored.some((record) => record.id === id));
    return writeAndVerify(entry, [...stored, ...added]);
  }

  const market =
    (await storage.readEntry(ENTRIES.market)) ?? buildOneDayMarket(caches.prices, pricing);
  const verifications = [
    await writeAndVerify(ENTRIES.market, market),
    await addCatalysts(ENTRIES.watchedCatalysts, toRecords(watchlist)),
    await addCatalysts(ENTRIES.viewedCatalysts, toRecords(caches.viewed)),
    await addCatalysts(ENTRIES.searchedCatalysts, pickCatalysts(catalystsById, resultIds)),
    await writeAndVerify(ENTRIES.recentSearches, recentSearches),
  ];
  const hasReadAll = ![...oldKeys, ENTRIES.watchlist.key].some(storage.isUnreadable);
  if (hasReadAll && verifications.every(Boolean)) {
    await storage.removeEntries((key) => RESPONSE_CACHE_KEY.test(key));
  }
}
