import { LIMITS } from '../limits';
import { capitalised } from '../text/keyWords';

export interface Invitee {
  email: string;
  name: string;
}

const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";

/** An address in the lower case in which it is stored. */
export const EMAIL = new RegExp(
  `^(?=.{1,254}$)${ATOM}(\\.${ATOM})*@([a-z0-9-]+\\.)+[a-z][a-z0-9-]+$`,
);

export const tidyEmail = (typed: string) => typed.trim().toLowerCase();

export const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

const unquoted = (text: string) => text.replace(/^(["'])(.*)\1$/, '$2').trim();

const addressIn = (word: string) => tidyEmail(unquoted(word)).replace(/^mailto:|\.$/g, '');

/** Stands in until the person gives their own, as they set their password. */
const nameFrom = (email: string) =>
  oneLine(
    email
      .replace(/[+@].*/, '')
      .split(/[._]/)
      .map(capitalised)
      .join(' '),
  ) || email;

function entriesIn(line: string): string[] {
  // Outlook writes "Surname, Forename <address>" with no quotes.
  if (/^[^@,.]*,[^@,]*<[^,]*$/.test(line)) return [line];
  return line.match(/("[^"]*"|[^,])+/g) ?? [];
}

function inviteesIn(entry: string): Invitee[] {
  const words = entry.split(/[\s<>]+/).filter(Boolean);
  const emails = [...new Set(words.filter((word) => word.includes('@')).map(addressIn))];
  const name = oneLine(unquoted(words.filter((word) => !word.includes('@')).join(' ')));
  // Without brackets or a column, "jo smith@example.com" is a slip that would invite a stranger.
  const unclear = name !== '' && (emails.length > 1 || !/<\s*\S+\s*>|\t/.test(entry));
  if (unclear || !emails.every((email) => EMAIL.test(email))) return [];
  return emails.map((email) => ({
    email,
    name: (name || nameFrom(email)).slice(0, LIMITS.nameCharacters),
  }));
}

/** Reads addresses as they are pasted from a mail program or a spreadsheet, each person once. */
export function readInvitees(text: string): { invitees: Invitee[]; unreadable: string[] } {
  const byEmail = new Map<string, Invitee>();
  const unreadable: string[] = [];
  for (const entry of text.split(/[;\r\n]/).flatMap(entriesIn)) {
    const found = inviteesIn(entry);
    if (found.length === 0 && entry.trim()) unreadable.push(entry.trim());
    for (const invitee of found)
      if (!byEmail.has(invitee.email)) byEmail.set(invitee.email, invitee);
  }
  return { invitees: [...byEmail.values()], unreadable };
}

export const inviteesText = (invitees: readonly Invitee[]) =>
  invitees
    .map(({ name, email }) => `${name.includes(',') ? `"${name}"` : name} <${email}>`)
    .join('\n');
