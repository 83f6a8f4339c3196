import { StyleSheet, View } from 'react-native';

import { SHARED } from '@emberseal/domain/commands/collections';
import { journeyThrough } from '@emberseal/domain/workflows/stages';

import { useRow } from '../../application/rows';
import { radius } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

/** With no stage, the record is new. */
type Props = Readonly<{ workflowId: string; stage?: string }>;

const TONES = { accepted: 'good', void: 'neutral', open: 'accent' } as const;

export function StageSteps({ workflowId, stage }: Props) {
  const { colours } = useTheme();
  const workflow = useRow(SHARED, 'workflows', workflowId);
  const key = stage ?? workflow?.stages[0]?.key;
  if (!workflow || !key) return null;
  const stages = journeyThrough(workflow, key);
  const reached = stages.findIndex((each) => each.key === key);
  const tone = TONES[stages[reached]?.final ?? 'open'];
  return (
    <Row
      wrap
      gap="tiny"
      align="flex-start"
      accessible
      role="img"
      aria-label={`Stage: ${stages[reached]?.label}`}
    >
      {stages.map((each, place) => (
        <Stack key={each.key} gap="tiny" style={styles.stage}>
          <View
            style={[styles.bar, { backgroundColor: colours[place > reached ? 'divider' : tone] }]}
          />
          <Text
            variant={place === reached ? 'label' : 'small'}
            tone={place === reached ? tone : 'muted'}
          >
            {each.label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, flexBasis: 64 },
  bar: { height: 6, borderRadius: radius.pill },
});
