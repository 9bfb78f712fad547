import { BRAND_MARK_PATH } from '@troyline/domain/brand';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

/** `<%= %>` escapes its value; `<%~ %>` is only for HTML that a template produced. */
const eta = new Eta();

export function compileTemplate(source: string): (values: object) => string {
  const template = eta.compile(source);
  return (values) => eta.render(template, values);
}

const renderLayout = compileTemplate(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title><%= it.title %> · Troyline</title>
<link rel="icon" href="data:,">
<style>
  :root { color-scheme: light dark; --background: #F6F5F2; --card: #FFFFFF; --line: #E0DDD6;
    --ink: #191B1F; --muted: #5F646C; --brand: #B04A0E; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #111316; --card: #1B1E23; --line: #30353C; --ink: #F1F0EC;
      --muted: #9DA3AC; --brand: #F5984F; }
  }
  body { max-width: 520px; margin: 0 auto; padding: 16px; background: var(--background);
    color: var(--ink); font: 17px/1.4 "IBM Plex Sans", system-ui, sans-serif;
    font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 8px; font-weight: 600; }
  h1 { margin: 24px 0 12px; font-size: 22px; }
  h2 { margin: 28px 0 8px; font-size: 19px; }
  h3 { margin: 16px 0 4px; font-size: 17px; }
  h2 + p, h3 + p { margin-top: 0; }
  a { color: var(--brand); }
  small, dt { color: var(--muted); font-size: 13px; font-weight: 400; }
  dd { margin: 0 0 12px; }
  code { font: 600 17px "IBM Plex Mono", ui-monospace, monospace; }
  ul { list-style: none; }
  li { display: flex; flex-wrap: wrap; column-gap: 12px; padding: 12px 0; }
  li > :first-child { flex: 1 1 110px; }
  li > :last-child { margin-left: auto; text-align: right; }
  li + li { border-top: 1px solid var(--line); }
  .card { margin: 12px 0; padding: 4px 16px; border: 1px solid var(--line); border-radius: 14px;
    background: var(--card); }
  .button { display: block; padding: 12px; border-radius: 14px; background: var(--brand);
    color: var(--card); font-weight: 600; text-align: center; text-decoration: none; }
  .logo { display: block; width: 96px; height: 96px; margin-top: 24px; border-radius: 14px;
    background: #C8CACE; object-fit: contain; }
  .total { font-size: min(32px, 7vw); }
  .description { white-space: pre-line; }
</style>
</head>
<body>
<header>
  <svg width="22" height="22" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${BRAND_MARK_PATH}" fill="var(--brand)"/>
  </svg>Troyline
</header>
<main><%~ it.content %></main>
</body>
</html>`);

const renderNotice = compileTemplate('<h1><%= it.title %></h1><p><%= it.advice %></p>');

export function sendPage(reply: FastifyReply, page: { title: string; content: string }) {
  return reply.type('text/html; charset=utf-8').send(renderLayout(page));
}

export function sendNotFoundPage(reply: FastifyReply, notice: { title: string; advice: string }) {
  return sendPage(reply.status(404), { title: notice.title, content: renderNotice(notice) });
}
