import { counted } from '@emberseal/domain/text/counting';

import type { Importing, ImportRun } from '../../application/import/useImport';
import { usePlanToPinOn } from '../../application/items/places';
import { Banner } from '../../components/Banner';
import { Button, type Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { useGo } from '../../navigation/useGo';
import { PastImports } from './PastImports';
import { UnreadableRows } from './UnreadableRows';

type Props = Readonly<{ siteId: string; run: ImportRun; importing: Importing }>;

function useNextStep(siteId: string, { rows, fresh }: ImportRun['preview']): Action {
  const go = useGo();
  const first = fresh[0]?.index ?? 0;
  const place = { buildingId: rows.building(first)?.buildingId, level: rows.text('level', first) };
  const planId = usePlanToPinOn(siteId, place);
  return planId
    ? {
        label: 'Place on plan',
        icon: 'map-marker-plus-outline',
        onPress: () => go.to('Plan', { siteId, planId, placeUnpinned: true }),
      }
    : {
        label: 'Add a plan to pin them on',
        icon: 'floor-plan',
        onPress: () => go.backTo('Site', { siteId, tab: 'plans' }),
      };
}

export function ImportEnded({ siteId, run: { register, preview, imported }, importing }: Props) {
  const go = useGo();
  const next = useNextStep(siteId, preview);
  const left = preview.fresh.length - imported;
  return (
    <>
      {left > 0 && (
        <Banner
          tone="waiting"
          title={`Stopped with ${counted(left, 'row')} to go`}
          message="Carry on now, or import the same file later. Nothing will be added twice."
          action={{
            label: 'Carry on',
            onPress: () => importing.start(register, preview, imported),
          }}
        />
      )}
      <EmptyState
        icon={left ? 'pause' : 'check'}
        tone={left ? 'waiting' : 'good'}
        title={`${counted(imported, 'item')} imported`}
        message="Imported items are safe on this device and sync like any other work. They have no pin yet, and show as Unverified until they pass an inspection."
        action={imported > 0 && next}
      >
        <Row wrap justify="center">
          <Button
            variant="text"
            label="See records"
            onPress={() => go.backTo('Site', { siteId, tab: 'records' })}
          />
          <Button variant="text" label="Import another file" onPress={importing.pick} />
        </Row>
      </EmptyState>
      <UnreadableRows register={register} preview={preview} />
      <PastImports siteId={siteId} onUndone={() => go.replace('Import', { siteId })} />
    </>
  );
}
