import { Type } from '@sinclair/typebox';

import { admins } from '../access/permissions';
import { defineCommand, refuse, type Documents } from '../commands/define';
import type { Named } from '../commands/collections';
import { ORGANISATION } from '../organisation/model';
import { Id, Shape } from '../schema/primitives';
import { designChanges } from './design/changes';
import { combineDesigns } from './design/combine';
import { designOf } from './design/file';
import { signLists } from './design/listUsers';
import { designProblems } from './design/problems';
import { everyFieldOf } from './fields';
import { DEFECTS_LIST, FormDesign, templateId } from './model';

function firstProblem(docs: Documents, design: FormDesign): string | undefined {
  return designProblems(design, {
    hasWorkflow: (id) => docs.get('workflows', id) !== null,
    listOptions: (id) => (id === DEFECTS_LIST ? [] : docs.get('lists', id)?.options),
  })[0]?.message;
}

/** Where the two cannot be made into one sound form, each stands as a version of its own. */
function afterRival(docs: Documents, base: FormDesign, rival: FormDesign, design: FormDesign) {
  const combined = combineDesigns(designOf(base), designOf(rival), design);
  return firstProblem(docs, combined) ? design : combined;
}

export const publishForm = defineCommand({
  scope: 'shared',
  schema: Shape({
    formId: Id,
    /** The newest version when its author began, or 0 for a new form. */
    basedOn: Type.Integer({ minimum: 0 }),
    design: FormDesign,
  }),
  allow: admins,
  subject: ({ formId }) => ['forms', formId],
  reads: ({ formId, basedOn, design }) => [
    ORGANISATION,
    ['workflows', design.workflowId],
    ['templates', templateId(formId, basedOn)],
    ...everyFieldOf(design).flatMap(({ listId }): Named[] => (listId ? [['lists', listId]] : [])),
  ],
  creates: ({ formId, basedOn }) =>
    basedOn
      ? []
      : [
          ['forms', formId],
          ['templates', templateId(formId, 1)],
        ],
  describe: ({ design }) => ({ thing: design.name, change: 'Form published' }),
  apply(docs, { formId, basedOn, design: sent }, { stamp, arrivedAt }) {
    const problem = firstProblem(docs, sent);
    if (problem) refuse(problem);

    const form = docs.get('forms', formId);
    const version = (form?.version ?? 0) + 1;
    if (basedOn >= version) refuse('The version that this was made from has not been published.');
    const newest = form && docs.get('templates', templateId(formId, form.version));
    const base = docs.get('templates', templateId(formId, basedOn));
    const design =
      base && newest && base.id !== newest.id ? afterRival(docs, base, newest, sent) : sent;
    const name = design.name.trim();

    const { by, at } = stamp;
    docs.put('templates', {
      ...design,
      id: templateId(formId, version),
      formId,
      version,
      name,
      by,
      at,
    });
    docs.put('forms', {
      id: formId,
      name,
      version,
      retired: form?.retired ?? false,
      ...(arrivedAt === null && { unsent: (form?.unsent ?? 0) + 1 }),
    });
    signLists(docs, formId, design);
    docs.log(ORGANISATION, {
      action: 'form.publish',
      title: `Form “${name}” published as version ${version}`,
      ...(newest && { note: designChanges(newest, design).join('\n') }),
      detail: { formId, version },
    });
  },
});
