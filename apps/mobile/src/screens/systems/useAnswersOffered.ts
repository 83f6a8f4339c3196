import { offeredBy } from '@emberseal/domain/forms/design/fieldProblems';
import { useMemo } from 'react';

import { everyFieldOf } from '@emberseal/domain/forms/fields';
import type { Meaning } from '@emberseal/domain/forms/model';

import { useNewestTemplates } from '../../application/builder/forms';
import { useFormLibrary } from '../../application/forms/library';
import { textOption, type Option } from '../../components/options';

/** A scope is matched by text, so it offers the very answers that the organisation's forms do. */
export function useAnswersOffered() {
  const { listOptions } = useFormLibrary();
  const forms = useNewestTemplates();
  return useMemo(() => {
    const fields = forms?.flatMap((form) => everyFieldOf(form)) ?? [];
    return (meaning: Meaning): Option[] => {
      const answers = fields
        .filter((field) => field.meaning === meaning)
        .flatMap((field) => offeredBy(field, listOptions) ?? []);
      return [...new Set(answers)].map(textOption);
    };
  }, [forms, listOptions]);
}
