import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = Readonly<{
  title: string;
  /** Where the work has got to, such as "Page 12 of 40". */
  message: string;
  done: number;
  total: number;
  onCancel: () => void;
}>;

export function ProgressSheet({ title, message, done, total, onCancel }: Props) {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      gap="small"
      footer={<Button variant="outlined" label="Cancel" onPress={onCancel} />}
    >
      <ProgressBar label={title} segments={[{ value: done, tone: 'accent' }]} total={total} />
      <Text variant="small" tone="muted" tabular>
        {message}
      </Text>
    </Sheet>
  );
}
