import { useState } from 'react';

import type { IssueFilters } from '@emberseal/domain/issues/log';

import { useCan } from '../../application/commands';
import { SplitView } from '../../components/SplitView';
import { TabFrame } from '../../components/TabFrame';
import { useRowOpener } from '../../components/useRowOpener';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { AssignBar } from './AssignBar';
import { IssueDetail } from './IssueDetail';
import { LogList } from './LogList';
import { LogToolbar } from './LogToolbar';
import { useLogView } from './useLogView';

export function IssuesTab({ siteId }: Readonly<{ siteId: string }>) {
  const go = useGo();
  const canRaise = useCan('issue.raise', siteId);
  const [filters, setFilters] = useState<IssueFilters>({});
  const view = useLogView({ ...filters, siteId });
  const wide = useIsWide();
  const [openId, setOpenId] = useState<string>();
  const open = useRowOpener({
    opened: openId,
    first: view.found?.[0],
    beside: ({ id }) => setOpenId(id),
    alone: ({ id }) => go.to('Issue', { siteId, issueId: id }),
  });
  const raise = () => go.to('NewIssue', { siteId });
  const list = (
    <TabFrame
      toolbar={
        <LogToolbar view={view} onFilter={(change) => setFilters({ ...filters, ...change })} />
      }
      mainAction={
        canRaise && !view.ticks.ticked && { label: 'Raise an issue', icon: 'plus', onPress: raise }
      }
      footer={view.ticks.ticked && <AssignBar view={view} />}
    >
      <LogList
        view={view}
        openId={wide ? openId : undefined}
        onOpen={open}
        onClearFilters={() => setFilters({})}
      />
    </TabFrame>
  );
  const detail = openId && <IssueDetail key={openId} siteId={siteId} issueId={openId} />;
  return <SplitView list={list} detail={detail} />;
}
