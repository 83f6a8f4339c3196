import { dotted } from '@emberseal/domain/text/dotted';
import { useState } from 'react';

import { resultAt } from '@emberseal/domain/inspections/checklist';
import { checkedText, TYPE_NAMES } from '@emberseal/domain/inspections/wording';
import type { Pin } from '@emberseal/domain/plans/model';
import { inOrder } from '@emberseal/domain/sites/buildings';

import { useCommands } from '../../../application/commands';
import { useRows } from '../../../application/rows';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { MenuSheet } from '../../../components/Menu';
import { PlanCanvas } from '../../../components/plans/PlanCanvas';
import { Screen } from '../../../components/Screen';
import { useGo } from '../../../navigation/useGo';
import { useIsWide } from '../../../theme/useIsWide';
import { ChecklistFooter } from './ChecklistFooter';
import { PaneActions, type PaneProps } from './PaneActions';
import { StopRow } from './StopRow';
import type { ChecklistState, PartProps } from './useChecklist';
import { usePlanPins } from './usePlanPins';

/** The plan follows the item that is showing, until another plan is chosen by hand. */
function useShownPlan({ siteId, stop }: ChecklistState) {
  const buildings = useRows(siteId, 'buildings') ?? [];
  const plans = inOrder(useRows(siteId, 'plans') ?? []);
  const [chosen, setChosen] = useState<{ planId: string; itemId?: string }>();
  const options = inOrder(buildings).flatMap((building) =>
    plans
      .filter(({ buildingId }) => buildingId === building.id)
      .map(({ id, name }) => ({ value: id, label: dotted(building.name, name) })),
  );
  const planId = chosen && chosen.itemId === stop?.itemId ? chosen.planId : stop?.item.pin?.planId;
  return {
    options,
    shown: options.find(({ value }) => value === planId) ?? options[0],
    choose: (id: string) => setChosen({ planId: id, itemId: stop?.itemId }),
  };
}

export function PlanPane({ checklist, onMode }: PaneProps) {
  const { siteId, inspection, stop, working } = checklist;
  const wide = useIsWide();
  const { options, shown, choose } = useShownPlan(checklist);
  const pins = usePlanPins(checklist, shown?.value);
  const [choosing, setChoosing] = useState(false);
  const [found, setFound] = useState<Pin>();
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

function FoundMenu({
  checklist,
  pin,
  onClose,
}: PartProps & Readonly<{ pin?: Pin; onClose: () => void }>) {
  const go = useGo();
  const { newId } = useCommands();
  const place = { siteId: checklist.siteId, inspectionId: checklist.inspection.id, ...pin };
  return (
    <MenuSheet
      title="What have you found?"
      visible={pin !== undefined}
      onClose={onClose}
      actions={[
        {
          label: 'Record a seal',
          description: 'It joins the checklist',
          icon: 'map-marker-plus-outline',
          onPress: () => go.to('NewRecord', { ...place, itemId: newId() }),
        },
        {
          label: 'Pin a defect',
          description: 'Such as an unsealed hole. It joins as a fail',
          icon: 'alert-circle-outline',
          onPress: () => go.to('NewIssue', place),
        },
      ]}
    />
  );
}
