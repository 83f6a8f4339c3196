import { memo } from 'react';

import type { Item } from '@emberseal/domain/items/model';
import type { ItemRecord } from '@emberseal/domain/records/model';
import { isLocked } from '@emberseal/domain/records/rules';

import type { Editing } from '../../application/record/Editing';
import { useWatched } from '../../application/watching';
import { Banner } from '../../components/Banner';
import { StageHeader } from '../../components/items/StageHeader';
import { StageSteps } from '../../components/items/StageSteps';
import { messageOf } from '../../components/notices';

export type EditorSubject = Readonly<{
  editing: Editing;
  item?: Item | null;
  record?: ItemRecord | null;
}>;

export const EditorHeading = memo(function EditorHeading({ editing, item, record }: EditorSubject) {
  const { siteId, kind, place } = editing.began;
  const { template, failure } = useWatched(editing.look);
  return (
    <>
      {item && record ? (
        <StageHeader {...{ siteId, item, record }} />
      ) : (
        <StageSteps workflowId={template.workflowId} />
      )}
      {failure ? (
        <Banner
          tone="bad"
          title="Your latest answers are not stored"
          message={messageOf(failure)}
        />
      ) : null}
      {place?.labelCode ? (
        <Banner icon="qrcode" message={`Label ${place.labelCode} will open this record.`} />
      ) : null}
      {kind === 'correction' && (
        <Banner
          icon="pencil-outline"
          title="Correction"
          message="The locked record stays as it is. This copy needs fresh signatures and approval."
        />
      )}
      {record && isLocked(record) && (
        <Banner
          tone="waiting"
          message="This record was locked while you were editing it. Saving makes a correction."
        />
      )}
    </>
  );
});
