import { useState } from 'react';

import { resultAt } from '@emberseal/domain/inspections/checklist';
import { checkedText, TYPE_NAMES } from '@emberseal/domain/inspections/wording';
import type { Pin } from '@emberseal/domain/plans/model';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { PlanCanvas } from '../../../components/plans/PlanCanvas';
import { Screen } from '../../../components/Screen';
import { useIsWide } from '../../../theme/useIsWide';
import { ChecklistFooter } from './ChecklistFooter';
import { FoundMenu } from './FoundMenu';
import { PaneActions, type PaneProps } from './PaneActions';
import { StopRow } from './StopRow';
import { usePlanPins } from './usePlanPins';
import { useShownPlan } from './useShownPlan';

export function PlanPane({ checklist, onMode }: PaneProps) {
  const { siteId, inspection, stop, working } = checklist;
  const wide = useIsWide();
  const { options, shown, choose } = useShownPlan(checklist);
  const pins = usePlanPins(checklist, shown?.value);
  const [choosing, setChoosing] = useState(false);
  const [found, setFound] = useState<Pin>();
  const [closeUp] = useState(stop && { id: stop.itemId });
  const back = wide ? undefined : () => onMode('item');
  return (
    <Screen
      title={TYPE_NAMES[inspection.type]}
      subtitle={checkedText(checklist.counts)}
      scroll={false}
      onBack={back}
      actions={<PaneActions checklist={checklist} mode="plan" onMode={onMode} />}
      toolbar={
        <>
          {shown && (
            <ChipRow>
              <Chip
                icon="chevron-down"
                label={shown.label}
                aria-label={`Plan: ${shown.label}`}
                onPress={() => setChoosing(true)}
              />
            </ChipRow>
          )}
          {!wide && stop && (
            <StopRow
              siteId={siteId}
              stop={stop}
              result={resultAt(inspection.marks, stop)}
              onPress={() => onMode('item')}
            />
          )}
        </>
      }
      footer={!wide && working && <ChecklistFooter checklist={checklist} />}
    >
      {shown && (
        <PlanCanvas
          siteId={siteId}
          planId={shown.value}
          pins={pins}
          selectedId={stop?.itemId}
          closeUp={closeUp}
          onPressPin={checklist.jumpTo}
          onLongPressSpot={
            working ? ({ x, y }) => setFound({ planId: shown.value, x, y }) : undefined
          }
        />
      )}
      {choosing && shown && (
        <ChoiceSheet
          title="Plan"
          options={options}
          selected={[shown.value]}
          onPick={choose}
          onClose={() => setChoosing(false)}
        />
      )}
      <FoundMenu checklist={checklist} pin={found} onClose={() => setFound(undefined)} />
    </Screen>
  );
}
