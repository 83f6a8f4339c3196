import { StyleSheet, View } from 'react-native';

import { SHARED } from '@emberseal/domain/commands/collections';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';
import { termsText } from '@emberseal/domain/workflows/changes';
import type { Workflow, WorkflowDesign } from '@emberseal/domain/workflows/model';
import { journeyThrough } from '@emberseal/domain/workflows/stages';

import type { Listed } from '../../application/builder/drafts';
import { useNewestTemplates } from '../../application/builder/forms';
import { DraftBadge } from '../../components/builder/DraftBadge';
import { LibraryCard, versionText } from '../../components/builder/LibraryCard';
import { UsedByBadge } from '../../components/builder/UsedByBadge';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { UnsentBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { useGo } from '../../navigation/useGo';
import { space } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { stageLook, stageName } from './stageLooks';

type Props = Readonly<{
  workflow: Listed<'workflow', Workflow>;
  onCopy: (design: WorkflowDesign) => unknown;
}>;

export function WorkflowCard({ workflow: { id, name, published, draft }, onCopy }: Props) {
  const go = useGo();
  const forms = useNewestTemplates()?.filter(({ workflowId }) => workflowId === id);
  const design = published ?? draft;
  if (!design) return null;
  return (
    <LibraryCard
      icon="sitemap-outline"
      title={name}
      subtitle={dotted(versionText(published), counted(design.stages.length, 'stage'))}
      control={
        <IconButton
          icon="content-copy"
          tone="muted"
          label={`Make a copy of ${name}`}
          onPress={() => onCopy(design)}
        />
      }
      badges={
        <>
          {forms && <UsedByBadge forms={forms.length} />}
          {draft && <DraftBadge />}
          <UnsentBadge scope={SHARED} collection="workflows" id={id} />
        </>
      }
      onPress={() => go.to('WorkflowBuilder', { workflowId: id })}
    >
      <Journey design={design} />
    </LibraryCard>
  );
}

/** The stages on the way to acceptance, and who moves a record on from each. */
function Journey({ design }: Readonly<{ design: WorkflowDesign }>) {
  const { colours } = useTheme();
  const stages = journeyThrough(design, design.stages[0]?.key ?? '');
  return stages.map((stage, place) => {
    const { icon, tone } = stageLook(stage, place === 0);
    const next = stages[place + 1]?.key;
    const onward = design.transitions.find(({ from, to }) => from === stage.key && to === next);
    return (
      <Row key={stage.key} gap="medium" align="stretch">
        <Stack gap="none" align="center" style={styles.rail}>
          <Icon name={icon} tone={tone} size="medium" />
          {onward && <View style={[styles.line, { backgroundColor: colours.outline }]} />}
        </Stack>
        <Stack grow gap="none" style={onward && styles.step}>
          <Text variant="label">{stageName(stage)}</Text>
          {onward && (
            <Text variant="small" tone="muted">
              {`${onward.label}: ${termsText(onward)}`}
            </Text>
          )}
        </Stack>
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  rail: { paddingHorizontal: space.small },
  line: { flexGrow: 1, width: 1, marginVertical: space.tiny },
  step: { paddingBottom: space.medium },
});
