import { useDeferredValue, useMemo, useState } from 'react';

import { fieldsOf, shownFor } from '@emberseal/domain/forms/fields';
import type { Values } from '@emberseal/domain/forms/model';

import { useGradually } from '../useGradually';
import { SurroundingsContext, ValuesContext, type Surroundings } from './controls';
import { FormSection } from './FormSection';
import type { Answers } from './useAnswers';

type Props = Omit<Surroundings, 'form' | 'shutters'> &
  Readonly<{
    answers: Answers;
    /** Answers that came from another record, marked for as long as they stand. */
    copied?: Values;
    /** The item's previous answers, shown beside empty fields. */
    earlier?: Values;
  }>;

const FIELDS_A_TURN = 10;

/** A long form mounts from the top, a few sections at a time, and marks its errors in slices. */
function useUnhurried(answers: Answers) {
  const { form, attempted, destination } = answers;
  const fields = fieldsOf(form);
  const later = new Set(fields.slice(useGradually(fields.length, FIELDS_A_TURN)));
  return {
    sections: form.sections.filter(({ fields: [first] }) => first && !later.has(first)),
    answers: {
      ...answers,
      attempted: useDeferredValue(attempted),
      // Scrolling would stop short while there is nothing below the field.
      destination: later.size === 0 ? destination : undefined,
    },
  };
}

/** A form's sections, for the body of a `Screen`. It knows nothing of records or storage. */
export function FormView({ library, scope, slot, scrollRef, copied, earlier, ...props }: Props) {
  const { sections, answers } = useUnhurried(props.answers);
  const { form, values } = answers;
  const [shutters] = useState<Surroundings['shutters']>(() => new Map());
  const surroundings = useMemo(
    () => ({ form, library, scope, slot, scrollRef, shutters }),
    [form, library, scope, slot, scrollRef, shutters],
  );
  const shown = shownFor(form, values);
  return (
    <SurroundingsContext value={surroundings}>
      <ValuesContext value={values}>
        {sections.map(({ key, title, fields }) => {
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
