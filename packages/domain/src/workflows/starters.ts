import installation from '../../../../data/starters/workflows/installation.json';
import survey from '../../../../data/starters/workflows/survey.json';
import twoStep from '../../../../data/starters/workflows/two-step.json';
import { SHARED } from '../commands/collections';
import type { WorkflowDesign } from './model';

/** The command checks each file against the schema, as it does any other workflow. */
const STARTERS = [installation, survey, twoStep] as WorkflowDesign[];

export const starterWorkflowRequests = STARTERS.map((workflow) => ({
  type: 'workflow.publish' as const,
  scope: SHARED,
  payload: { workflow, basedOn: 0 },
}));
