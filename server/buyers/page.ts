import { getMediaUrl } from '@troyline/domain/api/media';
import { formatPhone } from '@troyline/domain/phone';
import { getRegionName } from '@troyline/domain/regions';
import { z } from 'zod';
import { compileTemplate, sendNotFoundPage, sendPage } from '../http/page';
import type { RouteContext, Server } from '../http/server';
import { selectListedBuyers } from './queries';

const SLUG_PATTERN = /^[a-z0-9-]+$/;

const renderContent = compileTemplate(`
<% if (it.logoUrl) { %><img class="logo" src="<%= it.logoUrl %>" alt="Company logo"><% } %>
<h1><%= it.companyName %></h1>
<p>Buys scrap catalytic converters at <strong><%= it.discountPct %>% below catalog value</strong>.</p>
<p class="description"><%= it.description %></p>
<div class="card">
  <dl>
    <dt>Address</dt><dd><%= it.address %>, <%= it.regionName %></dd>
    <dt>Phone</dt><dd><%= it.formattedPhone %></dd>
    <% if (it.website) { %>
    <dt>Website</dt><dd><a href="<%= it.website %>" rel="nofollow ugc"><%= it.website %></a></dd>
    <% } %>
  </dl>
</div>
<a class="button" href="tel:<%= it.phone %>">Call</a>`);

export function getBuyerPageUrl(publicUrl: string, pageSlug: string): string {
  return `${publicUrl}/b/${pageSlug}`;
}

export function registerBuyerPage(server: Server, { db, clock }: RouteContext): void {
  async function findListedBuyer(slug: string) {
    if (!SLUG_PATTERN.test(slug)) return undefined;
    return selectListedBuyers(db, clock.now())
      .selectAll()
      .where('pageSlug', '=', slug)
      .executeTakeFirst();
  }

  server.route({
    method: 'GET',
    url: '/b/:slug',
    schema: { summary: "A buyer's public web page", params: z.object({ slug: z.string() }) },
    async handler({ params }, reply) {
      const buyer = await findListedBuyer(params.slug);
      if (!buyer) {
        const advice = 'Open Troyline to find other buyers in your region.';
        return sendNotFoundPage(reply, { title: 'This page is not available', advice });
      }
      const content = renderContent({
        ...buyer,
        regionName: getRegionName(buyer.regionCode),
        formattedPhone: formatPhone(buyer.phone),
        logoUrl: buyer.logoId && getMediaUrl('..', buyer.logoId, 'thumbnail'),
      });
      return sendPage(reply, { title: buyer.companyName, content });
    },
  });
}
