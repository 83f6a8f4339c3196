import { dateText, isCalendarDate } from '@emberseal/domain/calendar/dates';
import { currentIn } from '@emberseal/domain/history/asAt';
import type { TimelineEntry } from '@emberseal/domain/history/timeline';
import { dotted } from '@emberseal/domain/text/dotted';

import { useItemHistory } from '../../application/items/history';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NotOnDevice } from '../../components/NotOnDevice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { Stack } from '../../components/Stack';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { AsAtChip } from './history/AsAtChip';
import { Standing } from './history/Standing';
import { Timeline } from './history/Timeline';
import { VerdictBadge, VerdictBanner } from './history/Verdict';
import { Version } from './history/Version';

export function HistoryScreen({ route: { params }, navigation }: ScreenProps<'History'>) {
  const { siteId, itemId, version } = params;
  const asAt = isCalendarDate(params.asAt ?? '') ? params.asAt : undefined;
  const go = useGo();
  const wide = useIsWide();
  const history = useItemHistory(siteId, itemId, asAt);
  if (!history) return <NotOnDevice thing="Item" loading={history === undefined} />;

  const { item, entries, verification } = history;
  const [latest] = entries;
  const opened =
    entries.find(({ event }) => event.position === version) ?? (wide ? latest : undefined);
  const detail = opened?.state && (
    <Version
      siteId={siteId}
      event={opened.event}
      state={opened.state}
      asAt={asAt !== undefined && opened === latest}
    />
  );
  if (detail && !wide) return detail;

  function open({ event }: TimelineEntry) {
    if (wide) navigation.setParams({ version: event.position });
    else go.push('History', { ...params, version: event.position });
  }

  return (
    <SplitView
      detail={detail}
      list={
        <Screen
          scroll={false}
          title="History"
          subtitle={dotted(item.number, item.current?.formName)}
          actions={
            <IconButton
              icon="tray-arrow-down"
              label="Share as a record sheet"
              onPress={() => go.to('Reports', { siteId, itemId })}
            />
          }
          toolbar={
            <Row wrap justify="space-between">
              <VerdictBadge verification={verification} />
              <AsAtChip
                day={asAt}
                onChange={(day) => navigation.setParams({ asAt: day, version: undefined })}
              />
            </Row>
          }
        >
          <Timeline
            {...{ siteId, entries, verification }}
            selected={opened}
            onOpen={open}
            header={
              <Stack>
                <VerdictBanner verification={verification} />
                {asAt ? (
                  <AsItStood {...{ siteId, asAt, latest }} onOpen={wide ? undefined : open} />
                ) : null}
              </Stack>
            }
          />
        </Screen>
      }
    />
  );
}

type AsItStoodProps = Readonly<{
  siteId: string;
  asAt: string;
  latest: TimelineEntry | undefined;
  onOpen?: (entry: TimelineEntry) => void;
}>;

function AsItStood({ siteId, asAt, latest, onOpen }: AsItStoodProps) {
  if (!latest) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        tone="neutral"
        title="Not on record yet"
        message={`Nothing about this item had reached the server by ${dateText(asAt)}.`}
      />
    );
  }
  if (!latest.state) return null;
  return (
    <Standing
      siteId={siteId}
      title={`On ${dateText(asAt)}`}
      state={latest.state}
      record={currentIn(latest.state)}
    >
      {onOpen && (
        <Button variant="outlined" label="Open it as it stood" onPress={() => onOpen(latest)} />
      )}
    </Standing>
  );
}
