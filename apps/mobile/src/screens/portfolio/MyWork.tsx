import { managers } from '@emberseal/domain/access/permissions';
import { SHARED } from '@emberseal/domain/commands/collections';
import { figure } from '@emberseal/domain/text/counting';
import { StyleSheet } from 'react-native';

import { useRights } from '../../application/commands';
import { useInspectionWork } from '../../application/inspections/myWork';
import { useIssueWork } from '../../application/issues/myWork';
import { useMyRecordWork } from '../../application/items/myWork';
import { useTypingCount } from '../../application/record/myDrafts';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useGo, type Place } from '../../navigation/useGo';
import type { Tone } from '../../theme/palette';
import { radius, space, touchTarget } from '../../theme/scale';
import { useIsCramped, useIsWide } from '../../theme/useIsWide';
import { useTheme } from '../../theme/useTheme';

type Job = Readonly<{ label: string; count: number; tone?: Tone; place: Place }>;

function useJobs(): Job[] {
  const rights = useRights(SHARED);
  const { drafts, sentBack, review } = useMyRecordWork();
  const unsaved = useTypingCount();
  const { mine, newCritical, ready } = useIssueWork();
  const { due, overdue } = useInspectionWork();
  if (rights.role === 'viewer') return [];
  const managing: Job[] = [
    {
      label: 'New critical issues',
      count: newCritical.count,
      tone: 'bad',
      place: ['Issues', newCritical.params],
    },
    { label: 'Ready to close', count: ready.count, place: ['Issues', ready.params] },
  ];
  const jobs: Job[] = [
    { label: 'Sent back', count: sentBack, tone: 'waiting', place: ['SentBack'] },
    { label: 'My drafts', count: drafts + unsaved, place: ['MyDrafts'] },
    { label: 'To review', count: review, place: ['Review'] },
    {
      label: 'Inspections due',
      count: due,
      tone: overdue > 0 ? 'bad' : 'accent',
      place: ['Inspections'],
    },
    { label: 'My issues', count: mine.count, place: ['Issues', mine.params] },
    ...(managers(rights) ? managing : []),
  ];
  return jobs.filter(({ count }) => count > 0);
}

export function MyWork() {
  const go = useGo();
  const { tints } = useTheme();
  const wide = useIsWide();
  const cramped = useIsCramped();
  const jobs = useJobs();
  if (jobs.length === 0) return null;
  return (
    <Stack gap="small" style={styles.section}>
      <SectionHeading title="My work" />
      <Row wrap align="stretch">
        {jobs.map(({ label, count, tone = 'accent', place }) => (
          <Tappable
            key={label}
            onPress={() => go.to(...place)}
            style={[
              styles.job,
              wide && styles.atDesk,
              cramped && styles.alone,
              { backgroundColor: tints[tone] },
            ]}
          >
            <Text grow variant="label" tone={tone}>
              {label}
            </Text>
            <Text variant="title" tone={tone} tabular>
              {figure(count)}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: space.small },
  alone: { flexBasis: '100%' },
  atDesk: { flexBasis: 176, maxWidth: 280, gap: space.large },
  job: {
    flexGrow: 1,
    flexBasis: 136,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: touchTarget,
    paddingHorizontal: space.large,
    paddingVertical: space.tiny,
    borderRadius: radius.field,
  },
});
