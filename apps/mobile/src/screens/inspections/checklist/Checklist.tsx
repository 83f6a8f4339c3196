import { useCallback, useDeferredValue, useState } from 'react';

import { SplitView } from '../../../components/SplitView';
import { useIsWide } from '../../../theme/useIsWide';
import { FailSheet } from './FailSheet';
import { ItemPane } from './ItemPane';
import { ListPane } from './ListPane';
import type { Mode } from './PaneActions';
import { PlanPane } from './PlanPane';
import { ReasonSheet } from './ReasonSheet';
import { useRequestedItem } from './useRequestedItem';
import { useChecklist, type ChecklistSource } from './useChecklist';

/** A phone shows one pane at a time. A desk shows the item beside the list or the plan. */
export function Checklist(source: ChecklistSource) {
  const wide = useIsWide();
  const checklist = useChecklist(source);
  const [wanted, setMode] = useState<Mode>(checklist.working ? 'item' : 'list');
  const chosen = useDeferredValue(wanted);
  const mode = wide && chosen === 'item' ? 'list' : chosen;
  const leaveList = useCallback(() => setMode((was) => (was === 'list' ? 'item' : was)), []);
  useRequestedItem(checklist, leaveList);

  const pane = { checklist, onMode: setMode };
  const panes = {
    item: <ItemPane {...pane} />,
    list: <ListPane {...pane} onChosen={leaveList} />,
    plan: <PlanPane {...pane} />,
  };
  return (
    <>
      <SplitView list={panes[mode]} detail={panes.item} />
      {checklist.unreached && <ReasonSheet checklist={checklist} {...checklist.unreached} />}
      {checklist.failed && <FailSheet checklist={checklist} stop={checklist.failed} />}
    </>
  );
}
