import {
  createInvalidRequestError,
  createNotFoundError,
  createUnauthorizedError,
} from '@troyline/domain/api/errors';
import { createAccountHandlers } from './accountHandlers';
import { createBuyerHandlers } from './buyerHandlers';
import { createCatalogHandlers } from './catalogHandlers';
import { createPriceListHandlers } from './priceListHandlers';

function parseRequestPart(schema, value) {
  const result = schema?.safeParse(value);
  if (!result?.error) return result?.data;
  const [{ path, message }] = result.error.issues;
  throw createInvalidRequestError(`${path[0]}: ${message}`);
}

/**
 * An in-memory `ApiClient`. It only stores records: validation, values, search and merging come
 * from `domain/`. `getPrices(daysAgo)` gives a day's quotes and rates.
 */
export function createFakeApi({ clock, catalysts, getPrices }) {
  const state = {
    clock,
    catalysts,
    getPrices,
    sessions: [],
    users: [],
    lists: [],
    buyers: [],
    requests: [],
    mediaIds: [],
    codesByPhone: new Map(),
  };
  const handlers = {
    ...createCatalogHandlers(state),
    ...createAccountHandlers(state),
    ...createPriceListHandlers(state),
    ...createBuyerHandlers(state),
  };

  return {
    state,
    baseUrl: 'http://troyline.test',
    async request({ method, url, schema }, input, { accessToken } = {}) {
      const handleRequest = handlers[`${method} ${url}`];
      if (!handleRequest) throw createNotFoundError(`The fake has no route ${method} ${url}`);
      const user = state.sessions.find((session) => session.accessToken === accessToken)?.user;
      if (schema.security && !user) throw createUnauthorizedError();

      const response = handleRequest({
        user,
        params: parseRequestPart(schema.params, input.params),
        query: parseRequestPart(schema.querystring, input.querystring),
        body: parseRequestPart(schema.body, input.body),
      });
      return schema.response[response === undefined ? 204 : 200].parse(response);
    },
  };
}
