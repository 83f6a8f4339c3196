import escapeHtml from 'escape-html';

import { oneLine } from '@emberseal/domain/access/invitees';
import { ROLE_NAMES, type User } from '@emberseal/domain/access/model';
import { INVITATION_DAYS, RESET_MINUTES } from '@emberseal/domain/access/passwords';

import type { Letter } from './Mailer';

interface Wording {
  subject: string;
  opening: string;
  button: string;
  closing: string;
}

const safe = (text: string) => escapeHtml(oneLine(text));

const SMALL = 'font-size:13px;line-height:18px;color:#5B6166';

function letter({ name, email }: User, link: string, wording: Wording): Letter {
  const { subject, opening, button, closing } = wording;
  const greeting = `Hello ${name},`;
  // Mail programs drop style sheets, and some lay out nothing but tables.
  const html = `<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${safe(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:#FAF9F6">
<table role="presentation" align="center" width="100%" style="max-width:520px;background:#FFFFFF;border:1px solid #E2DFD8;border-radius:16px">
<tr><td style="padding:32px;font:16px/24px Inter,Arial,sans-serif;color:#1A1D1F">
<p style="margin:0 0 24px;font-size:22px;font-weight:bold;color:#0B5C73">Emberseal</p>
<p>${safe(greeting)}</p>
<p>${safe(opening)}</p>
<p style="margin:24px 0"><a href="${safe(link)}" style="display:inline-block;padding:14px 28px;border-radius:26px;background:#0B5C73;color:#FFFFFF;font-weight:bold;text-decoration:none">${safe(button)}</a></p>
<p style="${SMALL}">${safe(closing)}</p>
<p style="${SMALL};margin-bottom:0">If the button does not work, copy this into your browser:<br><span style="word-break:break-all">${safe(link)}</span></p>
</td></tr>
</table>
</body>
</html>`;
  return {
    to: { name: oneLine(name), address: email },
    subject: oneLine(subject),
    text: [greeting, opening, `${button}:`, link, closing].map(oneLine).join('\n\n'),
    html,
  };
}

export function invitationLetter(user: User, link: string, inviter: string, organisation: string) {
  return letter(user, link, {
    subject: `Join ${organisation} on Emberseal`,
    opening: `${inviter} has invited you to the fire stopping records of ${organisation}, with the role of ${ROLE_NAMES[user.role]}. You will sign in as ${user.email}.`,
    button: 'Set your password',
    closing: `The link works once, for ${INVITATION_DAYS} days. If you were not expecting this, you can ignore it.`,
  });
}

export function resetLetter(user: User, link: string) {
  return letter(user, link, {
    subject: 'Reset your Emberseal password',
    opening: `Someone asked to reset the password for ${user.email}.`,
    button: 'Set a new password',
    closing: `The link works once, for ${RESET_MINUTES} minutes. If it was not you, ignore this and your password stays as it is.`,
  });
}
