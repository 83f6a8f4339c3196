import { distinctBy } from '../../lists/keyBy';
import { BLANK } from '../../merge/cells';
import { merge } from '../../merge/merge';
import type { Clash, Stamped } from '../../merge/model';
import type { Finding, Verdict } from '../model';

type Contest = Stamped<{ verdict?: Verdict }>;

const rankOfVerdict = (_: unknown, verdict: unknown) => (verdict === 'not_accessible' ? 0 : 1);

function enter(contest: Contest, { verdict, id, at, by, device }: Finding, seen: string | null) {
  const edit = { field: 'verdict', value: verdict, seen };
  return merge(contest, [edit], { id, at, by, device }, rankOfVerdict);
}

/** A device may change its mind, so only its last word counts. */
export function latestOfEachDevice(findings: readonly Finding[]): Finding[] {
  return distinctBy(findings, ({ device }) => device);
}

function contestOf(findings: readonly Finding[]): Contest {
  return latestOfEachDevice(findings).reduce<Contest>(
    (soFar, next) => enter(soFar, next, null),
    BLANK,
  );
}

/** Merged afresh each time, so that one device's Undo uncovers what another had found. */
export function standingFinding(findings: readonly Finding[]): Finding | undefined {
  const [winner] = contestOf(findings).stamps;
  return findings.find(({ id }) => id === winner?.id);
}

/** Where a new finding differs from another device's that its author had not seen. */
export function clashesOf(
  earlier: readonly Finding[],
  next: Finding,
  seen: string | null,
): Clash[] {
  const others = earlier.filter(({ device }) => device !== next.device);
  return enter(contestOf(others), next, seen).clashes;
}

/** Whether Not accessible from this device would lose, and so should not be offered. */
export function isSeenElsewhere(findings: readonly Finding[], device: string): boolean {
  return latestOfEachDevice(findings).some(
    (finding) => finding.device !== device && finding.verdict !== 'not_accessible',
  );
}
