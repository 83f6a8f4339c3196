import { memo, startTransition, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SHARED } from '@emberseal/domain/commands/collections';
import { withEveryFieldLabelled } from '@emberseal/domain/forms/design/editing';
import { excerptAround } from '@emberseal/domain/forms/design/outline';
import { structureProblem } from '@emberseal/domain/forms/design/problems';
import { everyFieldOf, fieldsOf } from '@emberseal/domain/forms/fields';
import { withDefaults } from '@emberseal/domain/forms/filling/carry';
import type { FormDesign } from '@emberseal/domain/forms/model';
import { findingProblems } from '@emberseal/domain/forms/validation';

import type { FormLibrary } from '../../application/forms/library';
import { useWorkedOut } from '../../application/useWorkedOut';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/builder/Column';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormView } from '../../components/forms/FormView';
import { useAnswers } from '../../components/forms/useAnswers';
import { notify } from '../../components/notices';
import { UNTITLED_FIELD } from './outline/lineWords';

type Props = Readonly<{ design: FormDesign; library: FormLibrary; selected: string | undefined }>;

/** Each new design compiles a schema, which is too much work for every keystroke. */
const PAUSE_MS = 200;

const previewOf = (design: FormDesign, selected: string | undefined) => ({
  design: withEveryFieldLabelled(design, UNTITLED_FIELD),
  selected,
});

export function FormPreview({ design, library, selected }: Props) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [settled, setSettled] = useState(() => previewOf(design, selected));
  const [whole, setWhole] = useState(false);
  useEffect(() => {
    const settle = () => setSettled(previewOf(design, selected));
    const pause = setTimeout(() => startTransition(settle), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [design, selected]);

  const excerpt = useMemo(() => excerptAround(settled.design, settled.selected), [settled]);
  const form = whole ? settled.design : excerpt;
  const unsound = useMemo(() => structureProblem(form), [form]);
  const compiled = useWorkedOut(
    useMemo(() => (unsound ? undefined : findingProblems(form, {})), [form, unsound]),
  );
  const fields = everyFieldOf(form);
  const conditional = fields.some(
    ({ key, showIf, fields: inner = [] }) =>
      showIf && [key, ...inner.map((one) => one.key)].includes(settled.selected ?? ''),
  );
  // Trial answers are kept until they could no longer fit their fields.
  const shape = fields.map((field) => [field.key, field.type, field.default]).join();

  return (
    <Column ref={scrollRef}>
      {excerpt !== settled.design && (
        <Banner
          tone="neutral"
          icon="eye-outline"
          message={whole ? 'The whole form' : 'Part of the form'}
          action={{ label: whole ? 'Show less' : 'Show all', onPress: () => setWhole(!whole) }}
        />
      )}
      {conditional && (
        <Banner message="The field that you are editing shows once the answers below meet its conditions." />
      )}
      {unsound || fields.length === 0 ? (
        <EmptyState
          icon="eye-outline"
          title="Nothing to preview"
          message={
            unsound?.message ?? 'Fields appear here as you add them, as installers will see them.'
          }
        />
      ) : (
        compiled && <Trial key={shape} {...{ form, library, scrollRef }} />
      )}
    </Column>
  );
}

type TrialProps = Readonly<{
  form: FormDesign;
  library: FormLibrary;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
}>;

const Trial = memo(function Trial({ form, library, scrollRef }: TrialProps) {
  const [initialValues] = useState(() => withDefaults(fieldsOf(form), {}, library.today()));
  const answers = useAnswers({
    form,
    initialValues,
    onSubmit: async () => notify('These answers could be submitted. A preview saves nothing'),
  });
  return (
    <>
      <FormView {...{ answers, library, scrollRef }} scope={SHARED} />
      <Button variant="outlined" label="Try submitting" onPress={answers.submit} />
    </>
  );
});
