import { counted, figure } from '@emberseal/domain/text/counting';

import type { ImportRun } from '../../application/import/useImport';
import { ProgressSheet } from '../../components/ProgressSheet';

type Props = Readonly<{ run: ImportRun; onCancel: () => void }>;

export function ImportProgress({ run: { imported, preview }, onCancel }: Props) {
  const total = preview.fresh.length;
  return (
    <ProgressSheet
      title="Importing"
      message={`${figure(imported)} of ${counted(total, 'item')} saved on this device`}
      done={imported}
      total={total}
      onCancel={onCancel}
    />
  );
}
