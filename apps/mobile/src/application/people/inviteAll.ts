import type { InviteRequest } from '@emberseal/domain/access/calls';
import { Refusal } from '@emberseal/domain/commands/define';

import type { JobWatcher } from '../useLongJob';

const MAIL_FAILURES_IN_A_ROW = 3;

export interface InvitationReport {
  sent: number;
  problems: { email: string; reason: string }[];
  /** Those whose mail failed or who were not reached. Inviting them again is safe. */
  remaining: InviteRequest[];
}

/** Invites people in turn, and stops early if the connection or the mail server has gone. */
export async function inviteAll(
  requests: readonly InviteRequest[],
  invite: (request: InviteRequest) => Promise<{ mailed: boolean }>,
  { signal, onProgress }: JobWatcher<number>,
): Promise<InvitationReport> {
  const remaining = new Set(requests);
  const problems: InvitationReport['problems'] = [];
  let sent = 0;
  let failures = 0;
  for (const [done, request] of requests.entries()) {
    if (signal.aborted || failures === MAIL_FAILURES_IN_A_ROW) break;
    onProgress(done);
    const { email } = request;
    try {
      if ((await invite(request)).mailed) {
        remaining.delete(request);
        sent += 1;
        failures = 0;
      } else {
        problems.push({ email, reason: 'Added, but the mail server did not take the e-mail.' });
        failures += 1;
      }
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      problems.push({ email, reason: error.message });
      if (!(error instanceof Refusal)) break;
      remaining.delete(request);
    }
  }
  return { sent, problems, remaining: [...remaining] };
}
