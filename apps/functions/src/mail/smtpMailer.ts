import { MailFailed, type Mailer } from './Mailer';

type Settings = Record<string, string | undefined>;

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export const missingMailSettings = (settings: Settings) =>
  ['SMTP_URL', 'MAIL_FROM', 'APP_URL'].filter((name) => !settings[name]?.trim());

export function smtpMailer(settings: Settings): Mailer {
  return {
    appUrl: (settings.APP_URL ?? '').trim().replace(/\/+$/, ''),
    async send(letter) {
      const missing = missingMailSettings(settings);
      if (missing.length) throw new MailFailed(`Missing settings: ${missing.join(', ')}`);
      // Loaded here, so that the functions that send no mail start sooner.
      const { createTransport } = await import('nodemailer');
      try {
        const transport = createTransport({ url: settings.SMTP_URL?.trim(), ...TIMEOUTS });
        await transport.sendMail({ ...letter, from: settings.MAIL_FROM });
      } catch (error) {
        const { code, responseCode } = Object(error);
        throw new MailFailed(['SMTP', code, responseCode].filter(Boolean).join(' '));
      }
    },
  };
}
