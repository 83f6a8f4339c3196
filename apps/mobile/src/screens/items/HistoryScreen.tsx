import { isCalendarDate } from '@emberseal/domain/calendar/dates';
import type { TimelineEntry } from '@emberseal/domain/history/timeline';
import { dotted } from '@emberseal/domain/text/dotted';

import { useItemHistory } from '../../application/items/history';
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
import { AsItStood } from './history/AsItStood';
import { Timeline } from './history/Timeline';
import { VerificationBadge, VerificationBanner } from './history/Verification';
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
              <VerificationBadge verification={verification} />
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
                <VerificationBanner verification={verification} />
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
