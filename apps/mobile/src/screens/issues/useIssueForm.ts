import { IssueValues } from '@emberseal/domain/issues/model';
import { schemaProblem } from '@emberseal/domain/schema/validator';

import { useKeptForm, type Keeping } from '../../components/useKeptForm';

const problemWith = (part: Partial<IssueValues>) =>
  schemaProblem(IssueValues, { title: 'Any', severity: 'low', ...part });

/** The form for raising an issue and for editing one. `basis` is kept with the typing. */
export function useIssueForm<Basis>(
  keeping: Keeping,
  start: IssueValues,
  basis: Basis,
  onSave: (values: IssueValues, basis: Basis) => Promise<unknown>,
) {
  const { title, description = '', remedy = '', severity, dueDate, photos = [] } = start;
  return useKeptForm(keeping, {
    initial: { title, description, remedy, severity, dueDate, photos, basis },
    problems: (typed) => ({
      title: problemWith({ title: typed.title }),
      description: problemWith({ description: typed.description }),
      remedy: problemWith({ remedy: typed.remedy }),
    }),
    onSubmit: ({ basis: kept, ...typed }) =>
      onSave(
        {
          ...typed,
          title: typed.title.trim(),
          description: typed.description.trim() || undefined,
          remedy: typed.remedy.trim() || undefined,
          photos: typed.photos.length > 0 ? typed.photos : undefined,
        },
        kept,
      ),
  });
}

export type IssueForm<Basis> = ReturnType<typeof useIssueForm<Basis>>;
