import { aboutRow } from '../commands/aboutRow';
import { refuse, type RowReader } from '../commands/define';
import type { Plan } from './model';

export function planIn(docs: RowReader, planId: string): Plan {
  return docs.get('plans', planId) ?? refuse('That plan is not on this site.');
}

export const aboutPlan = aboutRow('plans', 'planId', (docs, id) => planIn(docs, id).name);
