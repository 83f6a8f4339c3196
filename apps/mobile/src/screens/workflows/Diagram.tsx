import { StyleSheet, View } from 'react-native';

import { termsText } from '@emberseal/domain/workflows/changes';
import { diagramOf, type Box } from '@emberseal/domain/workflows/diagram';
import { stageOf } from '@emberseal/domain/workflows/stages';

import { Column } from '../../components/builder/Column';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { contentWidth, radius, space } from '../../theme/scale';
import { textScale } from '../../theme/textScale';
import { useTheme } from '../../theme/useTheme';
import { Arrows } from './Arrows';
import { stageLook, stageName } from './stageLooks';
import type { WorkflowBuilder } from './useWorkflowBuilder';

const LINE_HEIGHT = 52;

type Props = Readonly<{ builder: WorkflowBuilder }>;

export function Diagram({ builder }: Props) {
  const { design, selected } = builder;
  const line = LINE_HEIGHT * Math.max(1, textScale());
  const { boxes, arrows, height } = diagramOf(design);
  const drawing = { arrows, line, selected, height: height * line };
  return (
    <Column>
      <View style={[styles.diagram, { height: drawing.height }]}>
        <Arrows {...drawing} side={-1} />
        <View style={styles.boxes}>
          {boxes.map((box) => (
            <StageBox key={box.stage.key} {...{ builder, box, line }} />
          ))}
        </View>
        <Arrows {...drawing} side={1} />
      </View>
    </Column>
  );
}

function StageBox({
  builder,
  box: { stage, top, exits },
  line,
}: Props & Readonly<{ box: Box; line: number }>) {
  const { design, problems, selected, select } = builder;
  const { colours, tints } = useTheme();
  const { icon, tone, meaning } = stageLook(stage, top === 0);
  return (
    <Tappable
      aria-current={stage.key === selected}
      onPress={() => select(stage.key)}
      style={[styles.box, { top: top * line, backgroundColor: colours.surface }]}
    >
      <Row style={[styles.line, { height: line, backgroundColor: tints[tone] }]}>
        <Icon name={icon} tone={tone} />
        <Stack grow gap="none">
          <Text variant="strong" tone={tone} numberOfLines={1}>
            {stageName(stage)}
          </Text>
          <Text variant="small" tone={tone} numberOfLines={1}>
            {meaning}
          </Text>
        </Stack>
        {problems.some(({ key }) => key === stage.key) && (
          <Icon name="alert-circle" tone="bad" label="Has a problem" />
        )}
      </Row>
      {exits.map((exit) => (
        <Row
          key={exit.to}
          style={[styles.line, styles.exit, { height: line, borderColor: colours.divider }]}
        >
          <Stack grow gap="none">
            <Text variant="small" tone="muted" numberOfLines={1}>
              <Text variant="label">{exit.label}</Text>
              {` → ${stageOf(design, exit.to)?.label ?? ''}`}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={1}>
              {termsText(exit)}
            </Text>
          </Stack>
        </Row>
      ))}
      {stage.key === selected && (
        <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: colours.accent }]} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  diagram: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: contentWidth.dialog,
    marginTop: space.small,
  },
  boxes: { flex: 1 },
  box: { position: 'absolute', left: 0, right: 0, overflow: 'hidden', borderRadius: radius.card },
  ring: { borderWidth: 2, borderRadius: radius.card },
  line: { paddingHorizontal: space.medium },
  exit: { borderTopWidth: 1 },
});
