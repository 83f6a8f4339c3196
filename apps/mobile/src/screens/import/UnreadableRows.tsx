import { counted } from '@emberseal/domain/text/counting';

import type { ImportRun } from '../../application/import/useImport';
import { shareRowsToMend } from '../../application/import/shareRowsToMend';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProblemList } from './ProblemList';

export function UnreadableRows({ register, preview }: Omit<ImportRun, 'imported'>) {
  const { unreadable, faults } = preview;
  if (unreadable.length === 0) return null;
  return (
    <Card title={`${counted(unreadable.length, 'row')} cannot be read`} gap="medium">
      <ProblemList problems={faults} />
      <Button
        variant="outlined"
        icon="download-outline"
        label="Download rows to mend"
        onPress={() => shareRowsToMend(register, preview)}
      />
    </Card>
  );
}
