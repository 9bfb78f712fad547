import { z } from 'zod';
import { MAX_KEY_LENGTH, MIN_KEY_LENGTH, isSearchable, toQueryGroups } from '../search/keys';
import { MATCH_KINDS } from '../search/matchCode';
import { catalystRecordSchema, catalystSummarySchema } from './catalog';
import { narrowResponse, type Endpoint } from './endpoint';
import { pageSchema, valuesQuerySchema } from './fields';

export const SEARCH_MODES = ['code', 'model'] as const;
export const SEARCH_PAGE_SIZE = 20;

const TOO_LONG_MESSAGE = `must have at most ${MAX_KEY_LENGTH} letters or digits`;

const searchTextSchema = z
  .string()
  .max(4 * MAX_KEY_LENGTH, { error: TOO_LONG_MESSAGE, abort: true })
  .refine(isSearchable, `must have at least ${MIN_KEY_LENGTH} letters or digits`)
  .refine((text) => toQueryGroups(text).join('').length <= MAX_KEY_LENGTH, TOO_LONG_MESSAGE);

const matchSchema = z.object({
  /** `null` in car-model mode. */
  match: z.enum(MATCH_KINDS).nullable(),
  matchedAlias: z.string().nullable(),
});

const searchResultSchema = catalystRecordSchema.extend(matchSchema.shape);

const recordPageSchema = z.object({
  items: z.array(searchResultSchema),
  nextPage: z.number().nullable(),
});

const valuedPageSchema = recordPageSchema.extend({
  items: z.array(catalystSummarySchema.extend(matchSchema.shape)),
});

export const searchCatalystsEndpoint = {
  method: 'GET',
  url: '/catalysts',
  schema: {
    summary: 'Search by code, serial number or car model',
    querystring: valuesQuerySchema.extend({
      q: searchTextSchema,
      mode: z.enum(SEARCH_MODES, 'must be code or model').default('code'),
      page: pageSchema,
    }),
    response: { 200: z.union([valuedPageSchema, recordPageSchema]) },
  },
} satisfies Endpoint;

export const searchRecordsEndpoint = narrowResponse(searchCatalystsEndpoint, recordPageSchema);

export type SearchMode = (typeof SEARCH_MODES)[number];
export type SearchResult = z.infer<typeof searchResultSchema>;

export interface SearchRequest {
  q: string;
  mode: SearchMode;
}
