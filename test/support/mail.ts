import type { CaughtMail } from '../../dev/mail/model';
import { testStack, urlOf } from '../../dev/stack/address';

/** What the test stack's mail catcher holds for an address, newest first. */
export async function mailTo(address: string): Promise<CaughtMail[]> {
  const query = new URLSearchParams({ to: address });
  const response = await fetch(`${urlOf(testStack, 'inbox')}/messages.json?${query}`);
  return response.json();
}
