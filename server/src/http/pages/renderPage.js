import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { translateMessage } from '../../i18n/translate.js';
import { RawResponse } from '../responses.js';

const eta = new Eta({ views: fileURLToPath(new URL('../..', import.meta.url)), cache: true });

/**
 * Renders `templatePath` (relative to src/) inside the public layout. The template reads `data`, which
 * includes `title`, and `it.t(key, parameters)`. `<%= %>` escapes its value.
 */
export function renderPage({ language }, templatePath, data, status = 200) {
  const templateData = {
    ...data,
    language,
    t: (key, parameters) => translateMessage(language, key, parameters),
  };
  const content = eta.render(templatePath, templateData);
  const html = eta.render('http/pages/layout.eta', { ...templateData, content });
  return new RawResponse(response => response.status(status).type('html').send(html));
}

/** The `renderRefusal` of a page that has no form values to keep. */
export function renderRefusalPage({ language }, { refusal }) {
  const title = translateMessage(language, 'page_refusal_title');
  return renderPage(
    { language },
    'http/pages/message.eta',
    { title, message: refusal.message },
    refusal.status,
  );
}
