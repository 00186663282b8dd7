import type { FastifyInstance } from 'fastify';
import { CHECKOUT_RETURN_URL } from '../../../src/domain/entitlement/purchaseApi';

export const RETURN_PAGE_PATH = '/checkout/return';

const ENGLISH_LINK = { language: 'en', label: 'Return to Speaker Timer' };
const LINKS = [
  ENGLISH_LINK,
  { language: 'de', label: 'Zurück zu Speaker Timer' },
  { language: 'es', label: 'Volver a Speaker Timer' },
  { language: 'fr', label: 'Revenir à Speaker Timer' },
  { language: 'ja', label: 'Speaker Timerに戻る' },
];

const schema = {
  headers: { type: 'object', properties: { 'accept-language': { type: 'string' } } },
  response: { 200: { type: 'string' } },
};

/** The link is for browsers that open an app only after a tap. */
function renderReturnPage(acceptLanguage = ''): string {
  const { language, label } =
    LINKS.find((link) => acceptLanguage.startsWith(link.language)) ?? ENGLISH_LINK;
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="0; url=${CHECKOUT_RETURN_URL}">
<title>Speaker Timer</title>
<style>
  body { display: grid; place-items: center; min-height: 90vh; font: 600 1.1rem system-ui; }
  a { padding: 1em 1.5em; border-radius: 12px; background: CanvasText; color: Canvas; text-decoration: none; }
</style>
<a href="${CHECKOUT_RETURN_URL}">${label}</a>
</html>`;
}

export function registerReturnPage(server: FastifyInstance): void {
  server.get(RETURN_PAGE_PATH, { schema }, (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('vary', 'accept-language')
      .send(renderReturnPage(request.headers['accept-language'])),
  );
}
