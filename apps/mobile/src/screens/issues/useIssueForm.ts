import { IssueValues } from '@emberseal/domain/issues/model';
import { schemaProblem } from '@emberseal/domain/schema/validator';

import { useForm } from '../../components/useForm';

const problemWith = (part: Partial<IssueValues>) =>
  schemaProblem(IssueValues, { title: 'Any', severity: 'low', ...part });

/** The form for raising an issue and for editing one. */
export function useIssueForm(
  start: IssueValues,
  onSave: (values: IssueValues) => Promise<unknown>,
) {
  const { title, description = '', remedy = '', severity, dueDate, photos = [] } = start;
  return useForm({
    initial: { title, description, remedy, severity, dueDate, photos },
    problems: (typed) => ({
      title: problemWith({ title: typed.title }),
      description: problemWith({ description: typed.description }),
      remedy: problemWith({ remedy: typed.remedy }),
    }),
    onSubmit: (typed) =>
      onSave({
        ...typed,
        title: typed.title.trim(),
        description: typed.description.trim() || undefined,
        remedy: typed.remedy.trim() || undefined,
        photos: typed.photos.length > 0 ? typed.photos : undefined,
        assignee: start.assignee,
      }),
  });
}

export type IssueForm = ReturnType<typeof useIssueForm>;
