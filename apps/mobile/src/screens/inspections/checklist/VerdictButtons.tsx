import { StyleSheet } from 'react-native';

import { useStop } from '../../../application/inspections/stop';
import { Icon, type IconName } from '../../../components/Icon';
import { RESULT_LOOKS } from '../../../components/inspections/resultLooks';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import type { Tone } from '../../../theme/palette';
import { radius, space } from '../../../theme/scale';
import { useTheme } from '../../../theme/useTheme';
import type { StopProps } from './useChecklist';

export function VerdictButtons({ checklist, stop }: StopProps) {
  const { siteId, inspection, give } = checklist;
  const go = useGo();
  const { item, check, seenElsewhere } = useStop(siteId, inspection, stop);

  function openCheck() {
    const fresh = check === 'due' && { followUp: 'work' as const, formId: item.current?.formId };
    go.to('Record', { siteId, itemId: item.id, inspectionId: inspection.id, ...fresh });
  }

  return (
    <Row align="stretch">
      {!seenElsewhere && (
        <Verdict
          label="Not accessible"
          {...RESULT_LOOKS.not_accessible}
          onPress={() => checklist.askWhyUnreached({ stops: [stop] })}
        />
      )}
      <Verdict label="Fail" {...RESULT_LOOKS.fail} onPress={() => give.fail(stop)} />
      {check && check !== 'sound' ? (
        <Verdict
          label={check === 'due' ? 'Start check' : 'Open check'}
          tone="accent"
          glyph="clipboard-edit-outline"
          onPress={openCheck}
        />
      ) : (
        <Verdict label="Pass" {...RESULT_LOOKS.pass} onPress={() => give.pass(stop)} />
      )}
    </Row>
  );
}

type VerdictProps = Readonly<{
  label: string;
  tone: Tone;
  glyph: IconName;
  onPress: () => unknown;
}>;

function Verdict({ label, tone, glyph, onPress }: VerdictProps) {
  const { tints } = useTheme();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.verdict, tone === 'neutral' && styles.wordy, { backgroundColor: tints[tone] }]}
    >
      <Icon name={glyph} tone={tone} size="large" />
      <Text variant="strong" tone={tone} align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.medium,
    borderRadius: radius.card,
  },
  wordy: { flex: 1.2 },
});
