import { useFormik, type FormikValues } from 'formik';

import { useAction } from './useAction';

export type FormOptions<Values> = Readonly<{
  initial: Values;
  /** A sentence for each field that is wrong. Falsy entries mean that the field is fine. */
  problems: (values: Values) => { [Name in keyof Values]?: string | false | null };
  onSubmit: (values: Values) => Promise<unknown>;
}>;

/** A short form whose problems show once it has been submitted, and clear as they are mended. */
export function useForm<Values extends FormikValues>({
  initial,
  problems,
  onSubmit,
}: FormOptions<Values>) {
  const form = useFormik({
    initialValues: initial,
    validate: (values) =>
      Object.fromEntries(Object.entries(problems(values)).filter(([, problem]) => problem)),
    onSubmit,
  });
  const { run, busy } = useAction(() => form.submitForm());

  function field<Name extends keyof Values & string>(name: Name) {
    return {
      value: form.values[name],
      error: form.submitCount > 0 ? form.getFieldMeta(name).error : undefined,
      onChange: (value: Values[Name]) => void form.setFieldValue(name, value),
    };
  }

  function text<Name extends keyof Values & string>(name: Name) {
    const { onChange, ...rest } = field(name);
    return { ...rest, onChangeText: onChange, onSubmitEditing: () => run() };
  }

  return {
    values: form.values,
    dirty: form.dirty,
    field,
    text,
    submit: { onPress: run, busy },
    /** Shows no problem until the next submit. */
    startAgain: (values: Values) => form.resetForm({ values }),
  };
}
