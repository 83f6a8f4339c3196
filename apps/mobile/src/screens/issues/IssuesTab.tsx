import { useState } from 'react';

import type { IssueFilters } from '@emberseal/domain/issues/log';

import { useCan } from '../../application/commands';
import { Button } from '../../components/Button';
import { TabFrame } from '../../components/inspections/TabFrame';
import { useGo } from '../../navigation/useGo';
import { AssignBar } from './AssignBar';
import { LogList } from './LogList';
import { LogToolbar } from './LogToolbar';
import { useLogView } from './useLogView';

export function IssuesTab({ siteId }: Readonly<{ siteId: string }>) {
  const go = useGo();
  const canRaise = useCan('issue.raise', siteId);
  const [filters, setFilters] = useState<IssueFilters>({});
  const view = useLogView({ ...filters, siteId });
  const raise = canRaise && (
    <Button icon="plus" label="Raise an issue" onPress={() => go.to('NewIssue', { siteId })} />
  );
  return (
    <TabFrame
      toolbar={
        <LogToolbar view={view} onFilter={(change) => setFilters({ ...filters, ...change })} />
      }
      footer={view.ticks.ticked ? <AssignBar view={view} /> : raise}
    >
      <LogList
        view={view}
        onOpen={({ id }) => go.to('Issue', { siteId, issueId: id })}
        onClearFilters={() => setFilters({})}
      />
    </TabFrame>
  );
}
