import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { User } from '@emberseal/domain/access/model';

import { invitationLetter, resetLetter } from '../letters';
import { smtpMailer } from '../smtpMailer';

const AWKWARD = 'Jo "<img src=x>"\r\nBcc: other@emberseal.test';
const LINK = 'https://app.emberseal.test/set-password#code';
const user: User = {
  id: 'jo',
  name: AWKWARD,
  email: 'jo@emberseal.test',
  role: 'viewer',
  active: true,
  teamIds: [],
};

const received: (ParsedMail & { recipients: string[] })[] = [];
const server = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _, done) =>
    done(address.startsWith('gone') ? new Error(`No ${address} here`) : null),
  async onData(stream, { envelope }, done) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    received.push({ ...(await simpleParser(stream)), recipients });
    done();
  },
});
beforeAll(() => new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening)));
afterAll(() => new Promise<void>((closed) => server.close(closed)));

const mailer = () =>
  smtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    MAIL_FROM: 'Emberseal <no-reply@emberseal.test>',
    APP_URL: 'https://app.emberseal.test/',
  });

test('a name with HTML and a line break stays text, in the letter and its headers', async () => {
  await mailer().send(invitationLetter(user, LINK, AWKWARD, AWKWARD));
  const [mail] = received;
  const asText = AWKWARD.replace('\r\n', ' ');

  expect(mail).toMatchObject({
    recipients: [user.email],
    to: { value: [{ name: asText, address: user.email }] },
    subject: `Join ${asText} on Emberseal`,
    text: expect.stringContaining(`Hello ${asText},`),
    html: expect.stringContaining('&lt;img src=x&gt;'),
  });
  expect(mail?.headers.has('bcc')).toBe(false);
  expect(mail?.html).not.toContain('<img');
  expect(mail?.html).toContain(`href="${LINK}"`);
});

test('a failure names its cause, and never the address', async () => {
  const letter = resetLetter({ ...user, email: 'gone@emberseal.test' }, LINK);
  await expect(mailer().send(letter)).rejects.toThrow(/^SMTP EENVELOPE 550$/);
  await expect(smtpMailer({ APP_URL: LINK }).send(letter)).rejects.toThrow(
    'Missing settings: SMTP_URL, MAIL_FROM',
  );
});
