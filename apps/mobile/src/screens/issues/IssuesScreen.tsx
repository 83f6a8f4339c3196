import { useState } from 'react';

import { counted, figure } from '@emberseal/domain/text/counting';

import { useCan } from '../../application/commands';
import { IconButton } from '../../components/IconButton';
import { lagging } from '../../components/lagging';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { useRowOpener } from '../../components/useRowOpener';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { AssignBar } from './AssignBar';
import { IssueDetail } from './IssueDetail';
import { LogList } from './LogList';
import { LogToolbar } from './LogToolbar';
import { SiteChooser } from './SiteChooser';
import { useLogView, type LogView } from './useLogView';

function countText({ all, found }: LogView) {
  if (!all?.length || !found) return undefined;
  if (found.length < all.length)
    return `${figure(found.length)} of ${counted(all.length, 'issue')}`;
  const closed = all.filter(({ status }) => status === 'closed').length;
  return `${figure(all.length - closed)} open · ${figure(closed)} closed`;
}

export const IssuesScreen = lagging(function IssuesScreen({
  route,
  navigation,
}: ScreenProps<'Issues'>) {
  const { issueId, ...filters } = route.params ?? {};
  const go = useGo();
  const wide = useIsWide();
  const view = useLogView(filters);
  const editsLibrary = useCan('defect.save');
  const [choosingSite, setChoosingSite] = useState(false);
  const shown = issueId ? view.all?.find(({ id }) => id === issueId) : undefined;
  const sites = view.writableSites.filter(({ archived }) => !archived);

  const open = useRowOpener({
    opened: shown,
    first: view.found?.[0],
    beside: ({ id }) => navigation.setParams({ issueId: id }),
    alone: ({ siteId, id }) => go.to('Issue', { siteId, issueId: id }),
  });
  const raiseOn = (siteId: string) => go.to('NewIssue', { siteId });
  const raise = () => (sites[0] && !sites[1] ? raiseOn(sites[0].id) : setChoosingSite(true));

  return (
    <SplitView
      list={
        <Screen
          large
          title="Issues"
          subtitle={countText(view)}
          scroll={false}
          actions={
            editsLibrary && (
              <IconButton
                icon="book-alert-outline"
                label="Defect library"
                onPress={() => go.to('Defects')}
              />
            )
          }
          toolbar={
            <LogToolbar
              acrossSites
              view={view}
              onFilter={(change) => navigation.setParams(change)}
            />
          }
          mainAction={
            sites.length > 0 &&
            !view.ticks.ticked && { label: 'Raise an issue', icon: 'plus', onPress: raise }
          }
          footer={view.ticks.ticked && <AssignBar view={view} />}
        >
          <LogList
            view={view}
            openId={wide ? shown?.id : undefined}
            onOpen={open}
            onClearFilters={() => navigation.replaceParams({})}
          />
          {choosingSite && (
            <SiteChooser sites={sites} onPick={raiseOn} onClose={() => setChoosingSite(false)} />
          )}
        </Screen>
      }
      detail={shown && <IssueDetail key={shown.id} siteId={shown.siteId} issueId={shown.id} />}
    />
  );
});
