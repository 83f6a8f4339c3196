import { Button } from './Button';
import { Sheet } from './Sheet';
import type { SheetFrameProps } from './SheetFrame';

type Props = Omit<SheetFrameProps, 'footer'> &
  Readonly<{
    form: { dirty: boolean; submit: { onPress: () => void; busy: boolean } };
    submitLabel: string;
  }>;

export function FormSheet({ form, submitLabel, ...sheet }: Props) {
  return (
    <Sheet {...sheet} dirty={form.dirty} footer={<Button label={submitLabel} {...form.submit} />} />
  );
}
