export interface Letter {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Where the browser build is served, for the links in letters. */
  appUrl: string;
  /** Resolves once the mail server has taken the letter. Throws `MailFailed`. */
  send(letter: Letter): Promise<void>;
}

/** Its message is safe to log, unlike a mail server's own, which quotes the address. */
export class MailFailed extends Error {}
