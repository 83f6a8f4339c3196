import { parseArgs } from 'node:util';

import { firebaseBackend } from '../firebaseBackend';
import { missingMailSettings } from '../mail/smtpMailer';
import { provision } from './provision';

const USAGE = `Makes an organisation and invites its first admin. It is safe to repeat.

  npm run provision -- --name "Example Fire Ltd" --time-zone Europe/London \\
    --admin "First Admin <admin@example.com>" [--resend]

It reads GCLOUD_PROJECT, SMTP_URL, MAIL_FROM and APP_URL from the environment: see docs/deploy.md.`;

async function main(): Promise<string> {
  const { values } = parseArgs({
    options: {
      name: { type: 'string', default: '' },
      'time-zone': { type: 'string', default: '' },
      admin: { type: 'string', default: '' },
      resend: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return USAGE;

  const options = ['name', 'time-zone', 'admin'] as const;
  const missing = [
    ...options.filter((option) => !values[option].trim()).map((option) => `--${option}`),
    ...(process.env.GCLOUD_PROJECT ? [] : ['GCLOUD_PROJECT']),
    ...missingMailSettings(process.env),
  ];
  if (missing.length) throw new Error(`Missing: ${missing.join(', ')}.\n\n${USAGE}`);

  const backend = firebaseBackend({ info() {}, warn: console.warn, error: console.error });
  return provision(backend, { ...values, timeZone: values['time-zone'].trim() });
}

main().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
