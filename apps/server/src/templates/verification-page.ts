import type { Verification } from '@datacairn/core/api';
import { LOGO_GRID, LOGO_STONES, PRODUCT_NAME } from '@datacairn/core/brand';
import { certificateDate } from '@datacairn/core/certificate';
import { directionOf, languageOf, localise, type Locale } from '@datacairn/core/locale';
import { markup, type Markup } from './html';
import { translator } from './translate';
import { VERIFICATION_STYLE } from './verification-style';

export type VerificationView = Verification | { status: 'blank' | 'limited' | 'failed' };
type ValidCertificate = Extract<Verification, { status: 'valid' }>;

const ICONS = {
  tick: 'M20 6 9 17l-5-5',
  cross: 'M18 6 6 18M6 6l12 12',
  search: 'M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14M21 21l-5-5',
  alert: 'M12 4v10M12 19v.5',
};

// The two failures look alike, so that the page does not tell that an account was deleted.
const INVALID = {
  tone: 'danger',
  icon: ICONS.cross,
  heading: 'verificationPage.invalid',
  detail: 'verificationPage.invalidDetail',
} as const;

const STATES = {
  blank: {
    tone: 'brand',
    icon: ICONS.search,
    heading: 'verificationPage.title',
    detail: 'verificationPage.intro',
  },
  valid: {
    tone: 'brand',
    icon: ICONS.tick,
    heading: 'verificationPage.valid',
    detail: 'verificationPage.validDetail',
  },
  revoked: INVALID,
  not_found: INVALID,
  limited: {
    tone: 'warning',
    icon: ICONS.alert,
    heading: 'verificationPage.limited',
    detail: 'verificationPage.limitedDetail',
  },
  failed: {
    tone: 'warning',
    icon: ICONS.alert,
    heading: 'verificationPage.failed',
    detail: 'verificationPage.failedDetail',
  },
} as const;

const STONES = LOGO_STONES.map(
  ({ x, y, width, height, rx, fill }) =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${fill}"/>`,
);
const LOGO: Markup = {
  html: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_GRID} ${LOGO_GRID}" width="44" height="44" aria-hidden="true">${STONES.join('')}</svg>`,
};

interface Content {
  /** With `description`, what a link preview shows. */
  title: string;
  description: string;
  facts: Markup;
}

function describeCertificate(certificate: ValidCertificate, locale: Locale): Content {
  const t = translator(locale);
  const name = certificate.issued_name;
  const course = localise(certificate.course_title, locale);
  const courseLanguage = languageOf(certificate.course_title, locale);
  const date = certificateDate(certificate.issued_at, locale);
  return {
    title: `${name} · ${course}`,
    description: t('verificationPage.summary', { name, course, date }),
    facts: markup`<dl>
<dt>${t('verificationPage.name')}</dt><dd dir="auto">${name}</dd>
<dt>${t('verificationPage.course')}</dt><dd lang="${courseLanguage}" dir="${directionOf(courseLanguage)}">${course}</dd>
<dt>${t('certificateDocument.issued')}</dt><dd><time datetime="${certificate.issued_at.slice(0, 10)}">${date}</time></dd>
<dt>${t('certificateDocument.code')}</dt><dd><code dir="ltr">${certificate.code}</code></dd>
</dl>`,
  };
}

export function verificationPage(
  view: VerificationView,
  locale: Locale,
  publicUrl: string,
): string {
  const t = translator(locale);
  const { tone, icon, heading, detail } = STATES[view.status];
  const isValid = view.status === 'valid';
  const { title, description, facts } = isValid
    ? describeCertificate(view, locale)
    : { title: t(heading), description: t(detail), facts: markup`` };

  return markup`<!doctype html>
<html lang="${locale}" dir="${directionOf(locale)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${title} · ${PRODUCT_NAME}</title>
<meta name="robots" content="noindex">
<meta name="description" content="${description}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="${PRODUCT_NAME}">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">
<meta property="og:url" content="${publicUrl}/verify/${isValid ? view.code : ''}">
<meta property="og:image" content="${publicUrl}/icon-512.png">
<meta name="twitter:card" content="summary">
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO.html)}">
${VERIFICATION_STYLE}
</head>
<body>
<header><a href="/">${LOGO}${PRODUCT_NAME}</a></header>
<main>
<svg class="disc ${tone}" viewBox="0 0 24 24" aria-hidden="true"><path d="${icon}"/></svg>
<h1 dir="auto">${t(heading)}</h1>
<p>${t(detail)}</p>
${facts}
<form action="/verify">
<label for="code">${t(isValid ? 'verificationPage.another' : 'certificateDocument.code')}</label>
<input id="code" name="code" dir="ltr" required autocomplete="off" autocapitalize="characters" spellcheck="false">
<input type="hidden" name="lang" value="${locale}">
<button>${t('verificationPage.submit')}</button>
</form>
</main>
</body>
</html>`.html;
}
