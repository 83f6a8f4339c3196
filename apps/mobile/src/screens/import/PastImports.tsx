import { useMemo } from 'react';

import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { pastImports, type PastImport } from '@emberseal/domain/items/pastImports';
import { counted, figure } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { undoRows } from '../../application/import/undoRows';
import { useRows } from '../../application/rows';
import { useWorkspace } from '../../application/session';
import { useLongJob } from '../../application/useLongJob';
import { useWorkedOut } from '../../application/useWorkedOut';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { ListRow } from '../../components/ListRow';
import { notify } from '../../components/notices';
import { ProgressSheet } from '../../components/ProgressSheet';
import { SomeOf } from '../../components/SomeOf';

type Props = Readonly<{ siteId: string; onUndone?: () => void }>;

const askToUndo = ({ items, kept }: PastImport) =>
  confirm({
    title: 'Undo this import?',
    message: `This deletes ${counted(items.length, 'item')}, such as ${items[0]?.number}, so that the file can be imported again.${
      kept ? ` It keeps ${counted(kept, 'item')} that someone has pinned or worked on.` : ''
    }`,
    confirmLabel: `Delete ${counted(items.length, 'item')}`,
    danger: true,
  });

export function PastImports({ siteId, onUndone }: Props) {
  const workspace = useWorkspace();
  const { progress, run, stop } = useLongJob();

  async function undo(past: PastImport) {
    if (!(await askToUndo(past))) return;
    const deleted = await run((watcher) => undoRows(workspace, siteId, past.items, watcher));
    notify(`${counted(deleted, 'imported item')} deleted`);
    onUndone?.();
  }

  // The list is put away meanwhile, or each batch would have it worked out again.
  return progress ? (
    <ProgressSheet
      {...progress}
      title="Undoing the import"
      message={`${figure(progress.done)} of ${counted(progress.total, 'item')}`}
      onCancel={stop}
    />
  ) : (
    <ImportList siteId={siteId} onUndo={undo} />
  );
}

type ListProps = Readonly<{ siteId: string; onUndo: (past: PastImport) => unknown }>;

function ImportList({ siteId, onUndo }: ListProps) {
  const items = useRows(siteId, 'items');
  const imports = useWorkedOut(useMemo(() => items && pastImports(items), [items]));
  if (!imports?.length) return null;
  return (
    <Card rows title="Imports on this site">
      <SomeOf list={imports}>
        {(past) => (
          <ListRow
            key={past.items[0]?.id}
            title={dotted(counted(past.items.length + past.kept, 'item'), past.formName)}
            subtitle={dotted(past.by.name, dateTimeText(past.at))}
            after={<Button variant="text" label="Undo" onPress={() => onUndo(past)} />}
          />
        )}
      </SomeOf>
    </Card>
  );
}
