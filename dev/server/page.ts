import { markup, type Markup } from '@datacairn/server';
import type { FastifyReply } from 'fastify';

/** The plain frame of every stand-in's page, which nobody should mistake for the product. */
export function sendPage(reply: FastifyReply, title: string, content: Markup): FastifyReply {
  const { html } = markup`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${title}</title>
<link rel="icon" href="data:,">
<style>
:root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
main { max-width: 480px; margin: 32px auto; padding: 0 20px }
form { display: grid; gap: 12px; margin: 20px 0 }
button, input { min-height: 48px; padding: 0 16px; font: inherit }
article { border-top: 1px solid }
pre { white-space: pre-wrap; font: inherit }
mark { padding: 4px 12px; border-radius: 99px; font-weight: 700 }
</style>
<main><mark>Test mode</mark><h1>${title}</h1>${content}</main>
</html>`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(html);
}
