import { useMemo } from 'react';

import { shownFor } from '@emberseal/domain/forms/fields';
import type { Values } from '@emberseal/domain/forms/model';

import { SurroundingsContext, ValuesContext, type Surroundings } from './controls';
import { FormSection } from './FormSection';
import type { Answers } from './useAnswers';

type Props = Omit<Surroundings, 'form'> &
  Readonly<{
    answers: Answers;
    /** Answers that came from another record, marked for as long as they stand. */
    copied?: Values;
    /** The item's previous answers, shown beside empty fields. */
    earlier?: Values;
  }>;

/** A form's sections, for the body of a `Screen`. It knows nothing of records or storage. */
export function FormView({ answers, library, scope, slot, scrollRef, copied, earlier }: Props) {
  const { form, values } = answers;
  const surroundings = useMemo(
    () => ({ form, library, scope, slot, scrollRef }),
    [form, library, scope, slot, scrollRef],
  );
  const shown = shownFor(form, values);
  return (
    <SurroundingsContext value={surroundings}>
      <ValuesContext value={values}>
        {form.sections.map(({ key, title, fields }) => {
          const showing = fields.filter(shown);
          return (
            showing.length > 0 && (
              <FormSection key={key} {...{ title, showing, answers, copied, earlier }} />
            )
          );
        })}
      </ValuesContext>
    </SurroundingsContext>
  );
}
