import { useState } from 'react';

import { useFormFiles, usePublishedForm } from '../../application/builder/forms';
import { useDrafting, type Drafting } from '../../application/builder/useDrafting';
import { BuilderFrame } from '../../components/builder/BuilderFrame';
import { DesignNotOnDevice } from '../../components/builder/DesignNotOnDevice';
import type { ScreenProps } from '../../navigation/routes';
import { FormPreview } from './FormPreview';
import { Outline } from './outline/Outline';
import { PublishForm } from './PublishForm';
import { PartSettings } from './settings/PartSettings';
import { useFormBuilder } from './useFormBuilder';
import { VersionsSheet } from './VersionsSheet';

export function FormBuilderScreen({ route }: ScreenProps<'FormBuilder'>) {
  return <OpenedForm key={route.params.formId} formId={route.params.formId} />;
}

function OpenedForm({ formId }: Readonly<{ formId: string }>) {
  const published = usePublishedForm(formId);
  const drafting = useDrafting('form', formId, published);
  const loading = published === undefined;
  if (loading || !drafting) return <DesignNotOnDevice kind="form" loading={loading} />;
  return <Builder drafting={drafting} />;
}

function Builder({ drafting }: Readonly<{ drafting: Drafting<'form'> }>) {
  const builder = useFormBuilder(drafting);
  const { design, library, problems, selected, select } = builder;
  const { exportForm } = useFormFiles();
  const [sheet, setSheet] = useState<'publish' | 'versions'>();
  const close = () => setSheet(undefined);
  return (
    <BuilderFrame
      {...{ drafting, problems }}
      outline={{ label: 'Fields', content: <Outline builder={builder} /> }}
      preview={{ label: 'Preview', content: <FormPreview {...{ design, library, selected }} /> }}
      settings={<PartSettings builder={builder} />}
      actions={[
        Boolean(drafting.published) && {
          label: 'Versions',
          icon: 'history',
          onPress: () => setSheet('versions'),
        },
        { label: 'Export', icon: 'tray-arrow-up', onPress: () => exportForm(design) },
      ]}
      onSelect={select}
      onPublish={() => setSheet('publish')}
    >
      {sheet === 'publish' && <PublishForm drafting={drafting} onClose={close} />}
      {sheet === 'versions' && <VersionsSheet drafting={drafting} onClose={close} />}
    </BuilderFrame>
  );
}
