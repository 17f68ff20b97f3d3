import { hash } from 'node:crypto';

import { APP_LINK_SCHEME } from '../../src/core/backupApi/signIn';
import type { SignInLanguage } from '../../src/core/backupApi/signIn';
import { SIGN_IN_TEXTS } from './signInTexts';

// The token stays in the fragment, which no server sees, until the user taps.
const SCRIPT = `
const token = new URLSearchParams(location.hash.slice(1)).get('token') ?? '';
for (const link of document.links) link.href += encodeURIComponent(token);
`;

const STYLE = `
:root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
body { max-width: 24rem; margin: 15vh auto 0; padding: 0 1.5rem; }
h1 { font-size: 1.5rem; line-height: 1.25; }
a { display: block; margin: 0.75rem 0; padding: 0.75rem; border: 1px solid; border-radius: 0.5rem;
  color: inherit; font-weight: 600; text-align: center; text-decoration: none; }
a:first-of-type { border-color: #1f5c3d; background: #1f5c3d; color: #fff; }
`;

const allow = (text: string) => `'sha256-${hash('sha256', text, 'base64')}'`;

export const LINK_PAGE_POLICY = `default-src 'none'; script-src ${allow(SCRIPT)}; style-src ${allow(STYLE)}; frame-ancestors 'none'`;

/** What the mail's link opens. It only offers the app, so a mail scanner uses nothing up. */
export function renderLinkPage(language: SignInLanguage, hasWebApp: boolean): string {
  const texts = SIGN_IN_TEXTS[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${texts.subject}</title>
<style>${STYLE}</style>
<main>
<h1>${texts.subject}</h1>
<a href="${APP_LINK_SCHEME}://sign-in?token=">${texts.openApp}</a>
${hasWebApp ? `<a href="../sign-in#token=">${texts.openWeb}</a>` : ''}
<p>${texts.sameDevice}</p>
</main>
<script>${SCRIPT}</script>
</html>`;
}
