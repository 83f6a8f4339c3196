export type CaughtMail = Readonly<{
  from: string;
  /** Everyone that the sender asked to deliver to, whatever the headers say. */
  to: readonly string[];
  subject: string;
  text: string;
  html: string;
  receivedAt: number;
}>;
