import { Type } from '@sinclair/typebox';

import { admins } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { changesBetween } from '../history/changesBetween';
import { ORGANISATION } from '../organisation/model';
import { Shape } from '../schema/primitives';
import { WorkflowDesign } from './model';
import { workflowProblems } from './problems';

const trimmed = <Part extends { label: string }>(part: Part) => ({
  ...part,
  label: part.label.trim(),
});

export const publishWorkflow = defineCommand({
  scope: 'shared',
  schema: Shape({
    workflow: WorkflowDesign,
    /** The version that the admin started from, or 0 for a new workflow. */
    basedOn: Type.Integer({ minimum: 0 }),
  }),
  allow: admins,
  subject: ({ workflow }) => ['workflows', workflow.id],
  reads: () => [ORGANISATION],
  creates: ({ workflow, basedOn }) => (basedOn ? [] : [['workflows', workflow.id]]),
  describe: ({ workflow }) => ({ thing: workflow.name, change: 'Workflow published' }),
  apply(docs, { workflow, basedOn }) {
    const published = docs.get('workflows', workflow.id);
    if ((published?.version ?? 0) !== basedOn) {
      refuse('Someone else published this workflow meanwhile. Check their version first.');
    }
    const [problem] = workflowProblems(workflow, published);
    if (problem) refuse(problem.message);

    const design = {
      name: workflow.name.trim(),
      stages: workflow.stages.map(trimmed),
      transitions: workflow.transitions.map(trimmed),
    };
    docs.put('workflows', { ...design, id: workflow.id, version: basedOn + 1 });
    docs.log(ORGANISATION, {
      action: 'workflow.publish',
      title: `Workflow “${design.name}” ${published ? 'changed' : 'added'}`,
      ...(published && { changes: changesBetween(published, design) }),
    });
  },
});
