import type { Request } from '@emberseal/domain/commands/registry';
import type { Evidence } from '@emberseal/domain/issues/model';
import { isEvidence } from '@emberseal/domain/issues/resolving';

export type Purpose = 'evidence' | 'ready' | 'close';
export type Proof = Pick<Evidence, 'note' | 'photos'>;

export function evidenceRequests(purpose: Purpose, scope: string, issueId: string, proof: Proof) {
  const payload = { issueId, ...proof };
  const requests: Request[] = [];
  if (purpose === 'close') requests.push({ type: 'issue.close', scope, payload });
  else if (isEvidence(proof)) requests.push({ type: 'issue.evidence', scope, payload });
  if (purpose === 'ready') {
    requests.push({ type: 'issue.ready', scope, payload: { issueId, ready: true } });
  }
  return requests;
}
