import escape from 'escape-html';

import type { CaughtMail } from './model';

const STYLE = `
  body { font: 16px/22px system-ui; color: #1a1d1f; background: #faf9f6;
    max-width: 720px; margin: 32px auto; padding: 0 16px }
  details { background: #f0eee9; border-radius: 16px; padding: 16px; margin: 12px 0 }
  summary { cursor: pointer }
  p, small { display: block; color: #5b6166 }
  iframe { width: 100%; height: 440px; margin-top: 12px; border: 0; border-radius: 12px;
    background: #fff }`;

const timeFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

const messageCard = ({ subject, to, receivedAt, html }: CaughtMail, index: number) => `
  <details ${index === 0 ? 'open' : ''}>
    <summary>
      <strong>${escape(subject)}</strong>
      <small>To ${escape(to.join(', '))}, ${timeFormat.format(receivedAt)}</small>
    </summary>
    <iframe title="${escape(subject)}" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escape(`<base target="_blank">${html}`)}"></iframe>
  </details>`;

export const inboxPage = (messages: readonly CaughtMail[]) => `<!doctype html>
<html lang="en-GB">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Emberseal demo inbox</title>
  <style>${STYLE}</style>
  <h1>Demo inbox</h1>
  <p>Mail that the demo sends stops here. Reload to see new messages.</p>
  ${messages.map(messageCard).join('') || '<p>No mail yet. Invite someone to see some.</p>'}
</html>`;
