import type { SaveProgress } from '../../../application/plans/useSavePlans';
import { ProgressSheet } from '../../../components/ProgressSheet';

type Props = Readonly<{ progress?: SaveProgress; onCancel: () => void }>;

export function Preparing({ progress, onCancel }: Props) {
  if (!progress) return null;
  const { name, done, total } = progress;
  const title =
    total > 1 ? `Preparing drawing ${Math.floor(done) + 1} of ${total}` : 'Preparing the drawing';
  return <ProgressSheet {...{ title, done, total, onCancel }} message={name} />;
}
