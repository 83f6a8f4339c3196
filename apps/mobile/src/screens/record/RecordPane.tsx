import { memo } from 'react';

import type { RecordRequest } from '../../application/record/openRecord';
import { useOpening } from '../../application/record/useOpening';
import { LoadingScreen } from '../../components/LoadingScreen';
import { FormChooser } from './FormChooser';
import { RecordDocument } from './RecordDocument';
import { RecordEditor } from './RecordEditor';

type Props = RecordRequest &
  Readonly<{
    /** The path of the field to go to. */
    field?: string;
    onClose: () => void;
    /** Called once new work is saved, but not after a change to a submitted record. */
    onSaved?: () => void;
  }>;

/** An item's record in whichever mode suits it. It reads no route, so it can sit beside a plan. */
export const RecordPane = memo(function RecordPane(props: Props) {
  const { itemId, recordId, intent, formId, field } = props;
  return <OpenedRecord key={[itemId, recordId, intent, formId, field].join()} {...props} />;
});

function OpenedRecord({ field, onClose, onSaved, ...request }: Props) {
  const { siteId, itemId, recordId, intent, inspectionId } = request;
  const { opening, reopen, read } = useOpening(request);

  if (opening === undefined) {
    return <LoadingScreen title={intent === 'new' ? 'New record' : 'Record'} onBack={onClose} />;
  }
  if (opening === 'chooseForm') {
    return (
      <FormChooser
        {...{ siteId, itemId }}
        title={intent === 'new' ? 'New record' : 'New work'}
        onPick={(formId) => reopen({ formId })}
        onClose={onClose}
      />
    );
  }
  if (opening === 'read') {
    return (
      <RecordDocument
        {...{ siteId, itemId, recordId, onClose }}
        onEdit={() => reopen({ intent: 'edit' })}
      />
    );
  }
  return (
    <RecordEditor
      {...{ field, inspectionId, onClose }}
      key={opening.key}
      editing={opening}
      onSuperseded={reopen}
      onDiscarded={opening.began.kind === 'new' ? onClose : read}
      onSaved={(wasSubmitted) => (onSaved && !wasSubmitted ? onSaved() : read())}
    />
  );
}
