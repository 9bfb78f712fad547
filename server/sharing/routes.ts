import { randomBytes } from 'node:crypto';
import { createNotFoundError } from '@troyline/domain/api/errors';
import {
  NO_LONGER_SHARED_MESSAGE,
  getSharedListEndpoint,
  sharePriceListEndpoint,
  unsharePriceListEndpoint,
  type SharedList,
} from '@troyline/domain/api/sharing';
import { createListNotFoundError } from '@troyline/domain/priceLists/merge';
import { buildSharedList } from '@troyline/domain/priceLists/totals';
import { getPricingInputs } from '@troyline/domain/valuation';
import { sql, type UpdateObject } from 'kysely';
import { runAsUser } from '../accounts/runAsUser';
import { requireUser } from '../auth/authentication';
import type { Tables } from '../database/tables';
import { sendNotFoundPage, sendPage } from '../http/page';
import type { RouteContext, Server } from '../http/server';
import { selectItems } from '../priceLists/queries';
import { renderSharedList } from './page';
import { SHARE_PATH, getShareUrl } from './shareUrl';

const TOKEN_BYTES = 18;
const TOKEN_PATTERN = /^[\w-]+$/;
const NO_INDEX_HEADERS = { 'x-robots-tag': 'noindex, nofollow' };

export function registerSharingRoutes(
  server: Server,
  { db, clock, marketCache, settings }: RouteContext,
): void {
  /** Holds the owner's lock, because a concurrent edit writes back the token that it read. */
  function updateOwnList(
    ownerId: string,
    listId: string,
    fields: UpdateObject<Tables, 'priceLists'>,
  ) {
    return runAsUser(db, ownerId, (transaction) =>
      transaction
        .updateTable('priceLists')
        .set(fields)
        .where('id', '=', listId)
        .where('ownerId', '=', ownerId)
        .where('isDeleted', '=', false)
        .returning('shareToken')
        .executeTakeFirstOrThrow(createListNotFoundError),
    );
  }

  async function loadSharedList(token: string): Promise<SharedList | null> {
    if (!TOKEN_PATTERN.test(token)) return null;
    const list = await db
      .selectFrom('priceLists')
      .innerJoin('users', 'users.id', 'ownerId')
      .select(['priceLists.id', 'title', 'regionCode', 'currency'])
      .where('shareToken', '=', token)
      .where('isDeleted', '=', false)
      .executeTakeFirst();
    if (!list) return null;
    const items = await selectItems(db, list.id);
    const ownerValuation = await marketCache.getValuation({ query: {}, user: list });
    return buildSharedList({ title: list.title, items }, getPricingInputs(ownerValuation));
  }

  server.route({
    ...sharePriceListEndpoint,
    async handler(request) {
      // A list that is already shared keeps its token, so a retry does not break a sent link.
      const newToken = randomBytes(TOKEN_BYTES).toString('base64url');
      const { shareToken } = await updateOwnList(requireUser(request).id, request.params.id, {
        shareToken: sql`coalesce(share_token, ${newToken})`,
        sharedAt: sql`case when share_token is null then ${clock.now()} else shared_at end`,
      });
      const token = shareToken ?? newToken;
      return { token, url: getShareUrl(settings.PUBLIC_URL, token) };
    },
  });

  server.route({
    ...unsharePriceListEndpoint,
    async handler(request, reply) {
      await updateOwnList(requireUser(request).id, request.params.id, {
        shareToken: null,
        sharedAt: null,
      });
      return reply.status(204).send();
    },
  });

  server.route({
    ...getSharedListEndpoint,
    async handler({ params }, reply) {
      void reply.headers(NO_INDEX_HEADERS);
      const list = await loadSharedList(params.token);
      if (!list) throw createNotFoundError(NO_LONGER_SHARED_MESSAGE);
      return list;
    },
  });

  server.route({
    method: 'GET',
    url: `${SHARE_PATH}/:token`,
    schema: { summary: 'A shared list as a web page', params: getSharedListEndpoint.schema.params },
    async handler({ params }, reply) {
      void reply.headers(NO_INDEX_HEADERS);
      const list = await loadSharedList(params.token);
      if (!list) {
        const advice = 'Ask the person who sent it for a new link.';
        return sendNotFoundPage(reply, { title: NO_LONGER_SHARED_MESSAGE, advice });
      }
      const content = renderSharedList(list, params.token, clock.now());
      return sendPage(reply, { title: list.title, content });
    },
  });
}
