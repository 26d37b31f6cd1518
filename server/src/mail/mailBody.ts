import {COLOURS} from '@reception/core/look/colours';
import type {Language} from '@reception/core/text/languages';
import {html} from '../http/html';
import type {Mail} from './mailer';

export interface MailContent {
  language: Language;
  heading: string;
  lines: string[];
  action: {label: string; url: string};
}

const FONT =
  'font-family:system-ui,-apple-system,Segoe UI,Roboto,Arial,sans-serif';

/** The one layout of every mail. Tables and inline styles, since Outlook knows no others. */
export function mailBody({
  language,
  heading,
  lines,
  action,
}: MailContent): Pick<Mail, 'text' | 'html'> {
  const document = html`<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${heading}</title></head>
<body style="margin:0;background:${COLOURS.ground}">
<table role="presentation" width="100%" cellspacing="0" cellpadding="0"><tr><td align="center" style="padding:24px 16px">
<table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="max-width:480px"><tr>
<td align="left" style="padding:24px;background:#fff;border-top:6px solid ${COLOURS.brand};border-radius:8px;color:${COLOURS.text};${FONT};word-break:break-word">
<h1 style="margin:0 0 16px;font-size:24px;line-height:1.25">${heading}</h1>
${lines.map((line) => html`<p style="margin:0 0 8px;font-size:17px;line-height:1.4">${line}</p>`)}
<table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="margin-top:24px"><tr>
<td align="center" style="background:${COLOURS.action};border-radius:8px"><a href="${action.url}" style="display:block;padding:16px;color:#fff;font-size:18px;font-weight:bold;text-decoration:none;${FONT}">${action.label}</a></td>
</tr></table>
</td></tr></table>
</td></tr></table>
</body>
</html>`;
  return {
    text: [heading, '', ...lines, '', action.label, action.url, ''].join('\n'),
    html: document.markup,
  };
}
