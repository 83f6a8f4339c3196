import { needsPin } from '@emberseal/domain/items/status';
import { counted } from '@emberseal/domain/text/counting';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCan } from '../../../application/commands';
import { useRows } from '../../../application/rows';
import { IconButton } from '../../../components/IconButton';
import { Menu } from '../../../components/Menu';
import { useGo } from '../../../navigation/useGo';
import { useIsWide } from '../../../theme/useIsWide';
import { LevelSheet } from './LevelSheet';
import { PinListSheet } from './PinListSheet';
import { RevisionSheet } from './Revisions';
import type { Viewer } from './usePlanViewer';

const ROOM_FOR_THREE_BUTTONS = 360;

export function PlanActions({ viewer }: Readonly<{ viewer: Viewer }>) {
  const { siteId, plan, pinning } = viewer;
  const go = useGo();
  const wide = useIsWide();
  const cramped = useWindowDimensions().width < ROOM_FOR_THREE_BUTTONS;
  const mayReplace = useCan('plan.replace', siteId);
  const items = useRows(siteId, 'items');
  const unpinned = useMemo(() => items?.filter(needsPin).length ?? 0, [items]);
  const [sheet, setSheet] = useState<'find' | 'list' | 'levels' | 'revisions'>();
  const sheetProps = { viewer, onClose: () => setSheet(undefined) };
  const switchPlan = {
    label: 'Switch plan',
    icon: 'layers-outline',
    onPress: () => setSheet('levels'),
  } as const;
  const share = {
    label: 'Share numbered plan',
    icon: 'export-variant',
    onPress: () => go.to('Reports', { siteId, planId: plan.id, kind: 'plan' }),
  } as const;

  return (
    <>
      <IconButton icon="magnify" label="Find by number" onPress={() => setSheet('find')} />
      {!cramped && <IconButton {...switchPlan} />}
      {wide && <IconButton {...share} />}
      <Menu
        title={plan.name}
        label="Plan actions"
        actions={[
          cramped && switchPlan,
          { label: 'List of pins', icon: 'format-list-bulleted', onPress: () => setSheet('list') },
          pinning.allowed && {
            label: 'Add pin',
            icon: 'map-marker-plus-outline',
            onPress: () => pinning.takeAim({ at: 'record' }),
          },
          pinning.allowed && {
            label: 'Pin a defect',
            icon: 'alert-circle-outline',
            onPress: () => pinning.takeAim({ at: 'defect' }),
          },
          pinning.allowed &&
            unpinned > 0 && {
              label: 'Place on plan',
              description: `${counted(unpinned, 'item')} with no pin`,
              icon: 'map-marker-multiple-outline',
              onPress: pinning.placeUnpinned,
            },
          !wide && share,
          plan.drawingIds.length > 1 && {
            label: 'Revisions',
            icon: 'history',
            onPress: () => setSheet('revisions'),
          },
          mayReplace && {
            label: 'Replace drawing',
            icon: 'file-replace-outline',
            onPress: () =>
              go.to('UploadPlan', { siteId, buildingId: plan.buildingId, replacePlanId: plan.id }),
          },
        ]}
      />
      {sheet === 'find' && <PinListSheet {...sheetProps} finding />}
      {sheet === 'list' && <PinListSheet {...sheetProps} />}
      {sheet === 'levels' && <LevelSheet {...sheetProps} />}
      {sheet === 'revisions' && <RevisionSheet {...sheetProps} />}
    </>
  );
}
