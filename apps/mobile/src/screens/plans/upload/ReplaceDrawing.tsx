import type { Plan } from '@emberseal/domain/plans/model';
import { shapeDiffers } from '@emberseal/domain/plans/tiles';
import { useMemo } from 'react';

import { usePlanFiles, type PlanFile } from '../../../application/plans/usePlanFiles';
import { usePlanItems } from '../../../application/plans/usePlanItems';
import { useRenderer } from '../../../application/plans/useRenderer';
import { useSavePlans } from '../../../application/plans/useSavePlans';
import { useRow } from '../../../application/rows';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Loading } from '../../../components/Loading';
import { notify } from '../../../components/notices';
import { PlanCanvas } from '../../../components/plans/PlanCanvas';
import { statusPins } from '../../../components/plans/planPins';
import { Screen } from '../../../components/Screen';
import { useGo } from '../../../navigation/useGo';
import { ChooseFiles, Refusals } from './ChooseFiles';
import { PageControls } from './PageControls';
import { Preparing } from './Preparing';

/** Enough to zoom in and see which room each pin is in. */
const PREVIEW_SIDE = 3072;

export function ReplaceDrawing({ siteId, planId }: Readonly<{ siteId: string; planId: string }>) {
  const go = useGo();
  const plan = useRow(siteId, 'plans', planId);
  const items = usePlanItems(siteId, planId);
  const pins = useMemo(() => statusPins(items ?? []), [items]);
  const { renderer, host } = useRenderer();
  const picked = usePlanFiles(renderer, { multiple: false, previewSide: PREVIEW_SIDE });
  const saving = useSavePlans(renderer, siteId);
  const [file] = picked.files;

  async function replaceWith(chosen: PlanFile) {
    if (!(await saving.replace(planId, chosen))) return;
    notify('Drawing replaced. The earlier one is kept under Revisions.');
    go.back();
  }

  return (
    <>
      <Screen
        title="Replace drawing"
        subtitle={plan?.name}
        scroll={!file}
        width="full"
        toolbar={
          <>
            <Refusals picked={picked} />
            {plan && file && pins.length > 0 && <PinAdvice plan={plan} file={file} />}
          </>
        }
        footer={
          file && (
            <>
              <PageControls picked={picked} file={file} />
              <ButtonRow>
                <Button variant="outlined" label="Another file" onPress={picked.pick} />
                <Button
                  label="Replace drawing"
                  busy={picked.busy}
                  onPress={() => replaceWith(file)}
                />
              </ButtonRow>
            </>
          )
        }
      >
        {file?.preview && <PlanCanvas {...{ siteId, planId, pins }} preview={file.preview} />}
        {file && !file.preview && <Loading label="Drawing the preview" />}
        {!file && (
          <ChooseFiles
            picked={picked}
            title="Choose the new drawing"
            message="You will see the pins on it before anything changes."
            label="Choose file"
          />
        )}
        <Preparing progress={saving.progress} onCancel={saving.cancel} />
      </Screen>
      {host}
    </>
  );
}

function PinAdvice({ plan, file }: Readonly<{ plan: Plan; file: PlanFile }>) {
  return file.preview && shapeDiffers(plan, file.preview.storedSize) ? (
    <Banner
      tone="waiting"
      title="This drawing has a different shape"
      message="Pins keep their places on the sheet, so they may now be in the wrong rooms. Check them, or turn the drawing."
    />
  ) : (
    <Banner message="Check that the pins are in the right rooms on the new drawing." />
  );
}
