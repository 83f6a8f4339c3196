import type { ReactNode } from 'react';

import type { Severity } from '@emberseal/domain/issues/model';

import { Choice } from '../../components/Choice';
import { DateField } from '../../components/DateField';
import { SEVERITY_OPTIONS } from '../../components/issues/issueLooks';
import { PhotosField } from '../../components/issues/PhotosField';
import { TextField } from '../../components/TextField';
import type { IssueForm } from './useIssueForm';

type Props<Basis> = Readonly<{
  siteId: string;
  form: IssueForm<Basis>;
  onSeverity?: (severity: Severity) => void;
  belowSeverity?: ReactNode;
}>;

export function IssueFields<Basis>({ siteId, form, onSeverity, belowSeverity }: Props<Basis>) {
  const severity = form.field('severity');
  return (
    <>
      <PhotosField siteId={siteId} label="Photos" slot={form.slot} {...form.field('photos')} />
      <Choice
        label="Severity"
        options={SEVERITY_OPTIONS}
        value={severity.value}
        onChange={onSeverity ?? severity.onChange}
      />
      {belowSeverity}
      <TextField required label="Title" {...form.text('title')} />
      <TextField multiline label="Description" {...form.text('description')} />
      <TextField label="Remedy" {...form.text('remedy')} />
      <DateField label="Due date" {...form.field('dueDate')} />
    </>
  );
}
