import type { SharedList } from '@troyline/domain/api/sharing';
import { formatPrice } from '@troyline/domain/format';
import { describeItemPrice } from '@troyline/domain/priceLists/describeItem';
import { TOTAL_FOOTNOTE } from '@troyline/domain/priceLists/totals';
import { isStale } from '@troyline/domain/prices';
import { compileTemplate } from '../http/page';
import { SHARE_PATH } from './shareUrl';

const renderContent = compileTemplate(`
<h1><%= it.title %></h1>
<% if (it.isStale) { %><p><strong>Stale prices:</strong> they are more than 24 hours old.</p><% } %>
<section class="card">
  <p>
    <small>Total<% if (it.quoteTime) { %> · prices from <%= it.quoteTime %> UTC<% } %></small><br>
    <strong class="total"><%= it.total %></strong>
  </p>
</section>
<% if (it.items.length > 0) { %>
<ul class="card">
  <% for (const item of it.items) { %>
  <li>
    <div><code><%= item.code %></code><br><small><%= item.vehicle %></small></div>
    <div>
      <strong><%= item.total %></strong>
      <% if (item.breakdown) { %><br><small><%= item.breakdown %></small><% } %>
    </div>
  </li>
  <% } %>
</ul>
<% } %>
<p><small><%= it.items.length > 0 ? it.footnote : 'This list is empty.' %></small></p>
<a class="button" href="<%= it.appUrl %>">Open in the Troyline app</a>`);

export function renderSharedList(list: SharedList, token: string, now: Date): string {
  return renderContent({
    title: list.title,
    items: list.items.map((item) => ({ ...item, ...describeItemPrice(item, list.currency) })),
    total: formatPrice(list.total, list.currency),
    isStale: list.quotedAt !== null && isStale(list.quotedAt, now),
    quoteTime: list.quotedAt?.slice(0, 'YYYY-MM-DD HH:mm'.length).replace('T', ' '),
    footnote: TOTAL_FOOTNOTE,
    appUrl: `troyline:/${SHARE_PATH}/${token}`,
  });
}
