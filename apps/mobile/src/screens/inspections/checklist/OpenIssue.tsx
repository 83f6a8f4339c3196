import { StyleSheet } from 'react-native';

import { resultAt } from '@emberseal/domain/inspections/checklist';
import { isFoundIn } from '@emberseal/domain/issues/progress';

import { useRow } from '../../../application/rows';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { radius, space, touchTarget } from '../../../theme/scale';
import { useTheme } from '../../../theme/useTheme';
import type { StopProps } from './useChecklist';

export type OpenIssueProps = StopProps &
  Readonly<{
    issueId: string;
    /** How many more the item has open. The checklist waits on an item that has several. */
    others: number;
  }>;

export function OpenIssue({ checklist, stop, issueId, others }: OpenIssueProps) {
  const { siteId, inspection, working, give } = checklist;
  const go = useGo();
  const { tints } = useTheme();
  const issue = useRow(siteId, 'issues', issueId);
  if (!issue) return null;
  const noted = isFoundIn(issue, inspection.id) && resultAt(inspection.marks, stop) === 'fail';
  return (
    <Row gap="none" style={[styles.issue, { backgroundColor: tints.bad }]}>
      <Tappable
        style={[styles.target, styles.title]}
        onPress={() => go.to('Issue', { siteId, issueId })}
      >
        <Icon name="alert-circle-outline" tone="bad" size="medium" />
        <Text grow variant="small" tone="bad">
          {issue.values.title}
          {issue.ready && ' · ready to close'}
        </Text>
      </Tappable>
      {working && !noted && (
        <Tappable style={styles.target} onPress={() => give.stillPresent(stop, issue, others)}>
          <Text variant="label" tone="bad">
            Still present
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  issue: { borderRadius: radius.field },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: touchTarget,
    paddingHorizontal: space.medium,
    borderRadius: radius.field,
  },
  title: { flex: 1 },
});
