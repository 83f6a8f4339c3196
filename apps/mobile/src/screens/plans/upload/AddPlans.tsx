import { planProblems } from '@emberseal/domain/plans/planDetails';
import { counted } from '@emberseal/domain/text/counting';
import { useState } from 'react';

import { usePlanFiles } from '../../../application/plans/usePlanFiles';
import { useRenderer } from '../../../application/plans/useRenderer';
import { useSavePlans } from '../../../application/plans/useSavePlans';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { notify, notifyError } from '../../../components/notices';
import { Screen } from '../../../components/Screen';
import { useGuardedExit } from '../../../components/useGuardedExit';
import { ChooseFiles, Refusals } from './ChooseFiles';
import { PlanFileCard } from './PlanFileCard';
import { Preparing } from './Preparing';

type Props = Readonly<{ siteId: string; buildingId: string; place: string }>;

const PREVIEW_SIDE = 1024;

export function AddPlans({ siteId, buildingId, place }: Props) {
  const { renderer, host } = useRenderer();
  const picked = usePlanFiles(renderer, { multiple: true, previewSide: PREVIEW_SIDE });
  const saving = useSavePlans(renderer, siteId);
  const { files } = picked;
  const [saved, setSaved] = useState(false);
  useGuardedExit({ dirty: files.length > 0, saved });

  async function save() {
    const problem = files.flatMap((file) => Object.values(planProblems(file))).find(Boolean);
    if (problem) return notifyError(problem);
    if (!(await saving.add(buildingId, files, picked.remove))) return;
    notify(`${counted(files.length, 'plan')} added`);
    setSaved(true);
  }

  return (
    <>
      <Screen
        title="Upload plan"
        subtitle={place}
        footer={
          files.length > 0 && (
            <ButtonRow>
              <Button variant="outlined" icon="plus" label="More files" onPress={picked.pick} />
              <Button
                label={files.length > 1 ? `Add ${files.length} plans` : 'Add plan'}
                busy={picked.busy}
                onPress={save}
              />
            </ButtonRow>
          )
        }
      >
        <Refusals picked={picked} />
        {files.map((file) => (
          <PlanFileCard key={file.id} picked={picked} file={file} />
        ))}
        <ChooseFiles
          picked={picked}
          title="Choose the drawings"
          message="Pick one for each level, several at once if you like."
          label="Choose files"
        />
        <Preparing progress={saving.progress} onCancel={saving.cancel} />
      </Screen>
      {host}
    </>
  );
}
