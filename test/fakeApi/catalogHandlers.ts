import { SEARCH_PAGE_SIZE } from '@troyline/domain/api/search';
import {
  computeHistory,
  createCatalystAsset,
  findLastDayWithoutRate,
} from '@troyline/domain/history';
import { METALS } from '@troyline/domain/metals';
import { createPriceListAsset } from '@troyline/domain/priceLists/totals';
import { sliceRange } from '@troyline/domain/ranges';
import { searchInMemory } from '@troyline/domain/search/searchInMemory';
import {
  buildLatestQuotes,
  buildMetalSeries,
  getPricingInputs,
  valueCatalyst,
} from '@troyline/domain/valuation';
import { computePayable } from '@troyline/domain/value';
import chunk from 'lodash/chunk.js';
import { getValuation, listLiveItems, requireOwnList, requireRecord } from './records';

export function createCatalogHandlers(state) {
  function valueAll(catalysts, request) {
    const valuation = getValuation(state, request);
    return catalysts.map((catalyst) => ({
      ...catalyst,
      ...valueCatalyst(catalyst, valuation),
      ...getPricingInputs(valuation),
    }));
  }

  return {
    'GET /catalysts'(request) {
      const { page } = request.query;
      const pages = chunk(searchInMemory(state.catalysts, request.query), SEARCH_PAGE_SIZE);
      return {
        items: valueAll(pages[page - 1] ?? [], request),
        nextPage: pages[page] ? page + 1 : null,
      };
    },

    'GET /catalysts/:id': (request) =>
      valueAll([requireRecord(state.catalysts, request.params)], request)[0],

    'GET /catalyst-summaries': (request) => ({
      items: valueAll(
        state.catalysts.filter(({ id }) => request.query.ids.includes(id)),
        request,
      ),
    }),

    'GET /quotes/latest': (request) => buildLatestQuotes(getValuation(state, request)),

    'GET /history'(request) {
      const { range, metal, catalystId = [], priceListId = [] } = request.query;
      const { market, deductions } = getValuation(state, request);
      const buildSeries = (asset, identity) => ({
        ...identity,
        revision: null,
        ...computeHistory(asset, market, range),
      });
      const otherSeries = [
        ...catalystId.map((key) => {
          const catalyst = requireRecord(state.catalysts, { id: key });
          return buildSeries(createCatalystAsset(computePayable(catalyst, deductions)), {
            key,
            kind: 'catalyst',
            label: catalyst.code,
          });
        }),
        ...priceListId.map((key) => {
          const list = requireOwnList(state, request.user, key);
          return buildSeries(createPriceListAsset(listLiveItems(state, list), deductions), {
            key,
            kind: 'priceList',
            label: list.title,
          });
        }),
      ];
      const metals = metal ?? (otherSeries.length > 0 ? [] : METALS);
      return {
        currency: market.current.currency,
        days: sliceRange(market.days, range).map(({ day }) => day),
        series: [...metals.map((key) => buildMetalSeries(key, market, range)), ...otherSeries],
        lastDayWithoutRate: findLastDayWithoutRate(market, range),
      };
    },
  };
}
