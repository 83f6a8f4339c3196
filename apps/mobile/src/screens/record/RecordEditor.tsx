import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useFormLibrary } from '../../application/forms/library';
import type { Editing } from '../../application/record/Editing';
import { useRow } from '../../application/rows';
import { useWatched } from '../../application/watching';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormView } from '../../components/forms/FormView';
import { ScopeWarning } from '../../components/forms/ScopeWarning';
import { useAnswers } from '../../components/forms/useAnswers';
import { StatusBadge } from '../../components/items/StatusBadge';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CopyBanner } from './CopyBanner';
import { EditorActions } from './EditorActions';
import { EditorHeading } from './EditorHeading';
import { ItemDetails } from './ItemDetails';
import { useSaveOrDiscard, type SaveOrDiscardProps } from './useSaveOrDiscard';
import { WhereaboutsField } from './WhereaboutsField';

type Props = SaveOrDiscardProps &
  Readonly<{ field?: string; onClose: () => void; onSuperseded: () => void }>;

function useOnScreen(editing: Editing, onSuperseded: () => void) {
  useEffect(() => editing.enter(), [editing]);
  useFocusEffect(
    useCallback(() => {
      if (editing.superseded) onSuperseded();
    }, [editing, onSuperseded]),
  );
}

export function RecordEditor({ field, onClose, onSuperseded, ...props }: Props) {
  const { editing } = props;
  const { id: itemId, siteId, kind, recordId, path } = editing.began;
  const { template, number, copied, earlier, layout } = useWatched(editing.look);
  const item = useRow(siteId, 'items', kind === 'edit' ? itemId : null);
  const record = useRow(siteId, 'records', kind === 'edit' ? recordId : null);
  const library = useFormLibrary();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { save, discard } = useSaveOrDiscard(props);
  const [initialValues] = useState(() => editing.values);
  const answers = useAnswers({
    form: template,
    initialValues,
    startAt: field ?? path,
    onChange: editing.type,
    onSubmit: () => save(true),
  });

  useOnScreen(editing, onSuperseded);

  // Answers also change from outside the form: by a copy, a change of form or a sync.
  const { show } = answers;
  useEffect(() => editing.look.subscribe(() => show(editing.values)), [editing, show]);
  useLayoutEffect(() => {
    if (record) show(editing.follow(record));
  }, [editing, record, show]);

  return (
    <Screen
      title={number ?? 'New record'}
      subtitle={template.name}
      trailing={kind !== 'edit' && <StatusBadge status="draft" />}
      actions={<EditorActions {...{ editing, item, record }} onDiscard={discard} />}
      onBack={onClose}
      scrollRef={scrollRef}
      footer={
        <>
          <ScopeWarning answers={answers} systems={library.systems} />
          <ButtonRow>
            {editing.wasSubmitted ? (
              <Button variant="outlined" label="Cancel" onPress={discard} />
            ) : (
              <Button variant="outlined" label="Save draft" onPress={() => save(false)} />
            )}
            <Button
              label={editing.wasSubmitted ? 'Save changes' : 'Submit'}
              onPress={answers.submit}
            />
          </ButtonRow>
        </>
      }
    >
      <EditorHeading {...{ editing, item, record }} />
      <CopyBanner editing={editing} values={answers.values} />
      <WhereaboutsField editing={editing} />
      <FormView
        key={layout}
        {...{ answers, library, scrollRef, earlier }}
        scope={siteId}
        slot={itemId}
        copied={copied?.values}
      />
      <Text variant="small" tone="muted">
        Answers are kept on this device as you give them. Saving shares them with your team.
      </Text>
      {item && record && <ItemDetails {...{ siteId, item }} recordId={record.id} />}
    </Screen>
  );
}
