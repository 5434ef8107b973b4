import { PRODUCT_NAME } from '@datacairn/core/brand';
import { directionOf, type Locale } from '@datacairn/core/locale';
import { SIGN_IN_CODE_MINUTES } from '@datacairn/core/names';
import type { Mail } from '../gateways/smtp-mailer';
import { markup } from './html';
import { translator } from './translate';

export function signInMail(to: string, code: string, locale: Locale): Mail {
  const t = translator(locale);
  const intro = t('signInMail.intro');
  const expiry = t('signInMail.expiry', { count: SIGN_IN_CODE_MINUTES });
  const ignore = t('signInMail.ignore');

  // Mail clients drop style sheets, so every style is inline.
  const { html } = markup`<!doctype html>
<html lang="${locale}">
<body style="margin:0;padding:24px 12px;background:#F4F4F5">
<div dir="${directionOf(locale)}" style="max-width:420px;margin:auto;padding:32px;border-radius:32px;background:#FFFFFF;color:#09090B;font:16px/24px system-ui,Arial,sans-serif">
<p style="margin:0 0 24px;color:#047857;font-size:22px;font-weight:800">${PRODUCT_NAME}</p>
<p style="margin:0">${intro}</p>
<p dir="ltr" style="margin:16px 0;padding:20px;border-radius:16px;background:#ECFDF5;color:#065F46;font:700 34px/40px ui-monospace,Menlo,Consolas,monospace;letter-spacing:6px;text-align:center">${code}</p>
<p style="margin:0 0 24px">${expiry}</p>
<p style="margin:0;color:#52525B;font-size:14px;line-height:20px">${ignore}</p>
</div>
</body>
</html>`;

  return {
    to,
    subject: t('signInMail.subject'),
    text: [intro, code, expiry, ignore].join('\n\n'),
    html,
  };
}
