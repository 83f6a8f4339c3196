import type { Named } from '../commands/collections';
import { refuse, type Documents } from '../commands/define';
import type { Plan } from './model';

export function planIn(docs: Pick<Documents, 'get'>, planId: string): Plan {
  return docs.get('plans', planId) ?? refuse('That plan is not on this site.');
}

/** The subject and description of a command that changes a plan. */
export const aboutPlan = (change: string) => ({
  subject: ({ planId }: { planId: string }): Named => ['plans', planId],
  describe: ({ planId }: { planId: string }, docs: Pick<Documents, 'get'>) => ({
    thing: planIn(docs, planId).name,
    change,
  }),
});
