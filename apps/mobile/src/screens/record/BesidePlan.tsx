import { useMemo, type ReactNode } from 'react';

import type { Pin } from '@emberseal/domain/plans/model';

import { usePlanItems } from '../../application/plans/usePlanItems';
import { useRow, useSiteSummary } from '../../application/rows';
import { PlanCanvas } from '../../components/plans/PlanCanvas';
import { NEW_PIN, statusPins, type PlanPin } from '../../components/plans/planPins';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';

type Props = Readonly<{ siteId: string; itemId: string; pin: Pin | null; children: ReactNode }>;

const UNSAVED: Omit<PlanPin, 'id' | 'x' | 'y'> = {
  number: 'New',
  state: 'Not saved yet',
  look: NEW_PIN,
};

/** At a desk, a pinned record has its plan beside it. */
export function BesidePlan({ pin, children, ...item }: Props) {
  if (!useIsWide() || !pin) return children;
  return <SplitView list={<ItsPlan {...item} {...pin} />} detail={children} />;
}

function ItsPlan({ siteId, itemId, planId, x, y }: Pick<Props, 'siteId' | 'itemId'> & Pin) {
  const go = useGo();
  const plan = useRow(siteId, 'plans', planId);
  const site = useSiteSummary(siteId)?.site;
  const items = usePlanItems(siteId, planId);
  const pins = useMemo(() => {
    const saved = statusPins(items ?? []);
    return saved.some(({ id }) => id === itemId)
      ? saved
      : [...saved, { ...UNSAVED, id: itemId, x, y }];
  }, [items, itemId, x, y]);
  const open = (id: string) => id !== itemId && go.replace('Record', { siteId, itemId: id });
  return (
    <Screen title={plan?.name ?? 'Plan'} subtitle={site?.name} scroll={false}>
      <PlanCanvas {...{ siteId, planId, pins }} selectedId={itemId} onPressPin={open} />
    </Screen>
  );
}
