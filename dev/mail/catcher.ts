import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { inboxPage } from './inboxPage';
import type { CaughtMail } from './model';

/** An SMTP server that delivers nothing, and a web server that shows what it was given. */
export function createMailCatcher() {
  const newestFirst: CaughtMail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        newestFirst.unshift({
          from: mail.from?.text ?? '',
          to: envelope.rcptTo.map(({ address }) => address.toLowerCase()),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || (mail.textAsHtml ?? ''),
          receivedAt: Date.now(),
        });
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));

  const inbox = createServer((request, response) => {
    const [pathname, query] = (request.url ?? '').split('?');
    const recipient = new URLSearchParams(query).get('to')?.toLowerCase();
    const messages = newestFirst.filter(({ to }) => !recipient || to.includes(recipient));
    if (pathname === '/messages.json') {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(messages));
    } else {
      response.setHeader('Content-Type', 'text/html; charset=utf-8').end(inboxPage(messages));
    }
  });

  return { smtp: smtp.server, inbox };
}
