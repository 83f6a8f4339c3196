import { useCan } from '../../application/commands';
import { useImport } from '../../application/import/useImport';
import { useRow } from '../../application/rows';
import { Button } from '../../components/Button';
import { Loading } from '../../components/Loading';
import { NoWriteAccess } from '../../components/NoWriteAccess';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { ChooseRegister } from './ChooseRegister';
import { ImportEnded } from './ImportEnded';
import { ImportProgress } from './ImportProgress';
import { Matching, TITLE } from './Matching';
import { PastImports } from './PastImports';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { siteId } = route.params;
  const site = useRow(siteId, 'sites', siteId);
  const importing = useImport(siteId);
  const { step } = importing;
  if (!useCan('item.import', siteId)) {
    return <NoWriteAccess title={TITLE} refusal="You cannot import into this site" />;
  }
  if (step.name === 'match') return <Matching {...{ siteId, importing }} opened={step.register} />;
  return (
    <Screen title={TITLE} subtitle={site?.name}>
      {step.name === 'choose' && <ChooseRegister refusal={step.refusal} onPick={importing.pick} />}
      {step.name === 'choose' && <PastImports siteId={siteId} />}
      {step.name === 'reading' && (
        <>
          <Loading label={`Reading ${step.fileName}`} />
          <Button variant="text" label="Cancel" onPress={importing.cancel} />
        </>
      )}
      {step.name === 'importing' && <ImportProgress run={step} onCancel={importing.cancel} />}
      {step.name === 'ended' && <ImportEnded {...{ siteId, importing }} run={step} />}
    </Screen>
  );
}
