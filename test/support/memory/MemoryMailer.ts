import { codeInLink } from '@emberseal/domain/access/passwords';
import { MailFailed, type Letter, type Mailer } from '@emberseal/functions/mail/Mailer';

export class MemoryMailer implements Mailer {
  readonly appUrl = 'https://app.emberseal.test';
  readonly sent: Letter[] = [];
  takes: (address: string) => boolean = () => true;

  async send(letter: Letter): Promise<void> {
    if (!this.takes(letter.to.address)) throw new MailFailed('SMTP 451');
    this.sent.push(letter);
  }

  /** The code in the newest letter to an address. */
  codeFor(address: string): string {
    const lines = this.sent.findLast(({ to }) => to.address === address)?.text.split('\n');
    const code = lines?.map(codeInLink).find(Boolean);
    if (!code) throw new Error(`No link was sent to ${address}.`);
    return code;
  }
}
