import { Type } from '@sinclair/typebox';

import { admins } from '../access/permissions';
import { defineCommand, refuse } from '../commands/define';
import { ORGANISATION } from '../organisation/model';
import { Id, Shape } from '../schema/primitives';

const deed = (retired: boolean) => (retired ? 'retired' : 'brought back');

/** A retired form is no longer offered. Records made on it, offline ones too, are unaffected. */
export const retireForm = defineCommand({
  scope: 'shared',
  schema: Shape({ formId: Id, retired: Type.Boolean() }),
  allow: admins,
  subject: ({ formId }) => ['forms', formId],
  reads: () => [ORGANISATION],
  describe: ({ formId, retired }, docs) => ({
    thing: docs.get('forms', formId)?.name ?? 'Form',
    change: `Form ${deed(retired)}`,
  }),
  apply(docs, { formId, retired }) {
    const form = docs.get('forms', formId) ?? refuse('This form has not been published.');
    if (form.retired === retired) return;
    docs.put('forms', { ...form, retired });
    docs.log(ORGANISATION, {
      action: 'form.retire',
      title: `Form “${form.name}” ${deed(retired)}`,
      detail: { formId },
    });
  },
});
