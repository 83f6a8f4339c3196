import { counted } from '@emberseal/domain/text/counting';

import type { ImportRun } from '../../application/import/useImport';
import { shareFile } from '../../application/media/shareFile';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProblemList } from './ProblemList';

export function UnreadableRows({ register, preview }: Omit<ImportRun, 'imported'>) {
  const { unreadable } = preview;
  if (unreadable.length === 0) return null;
  return (
    <Card title={`${counted(unreadable.length, 'row')} cannot be read`} gap="medium">
      <ProblemList problems={unreadable.flatMap(({ problems }) => problems)} />
      <Button
        variant="outlined"
        icon="download-outline"
        label="Download rows to mend"
        onPress={() => shareFile(register.rowsToMend(preview))}
      />
    </Card>
  );
}
