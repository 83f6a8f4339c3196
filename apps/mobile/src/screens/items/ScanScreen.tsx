import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { LabelResult } from './scan/LabelResult';
import { useLabelReading } from './scan/useLabelReading';
import { Viewfinder } from './scan/Viewfinder';

export function ScanScreen({ route }: ScreenProps<'Scan'>) {
  const { siteId, bindItemId, inspectionId } = route.params ?? {};
  const { reading, read, clear } = useLabelReading(siteId, bindItemId);
  const [typing, setTyping] = useState('');

  const title = bindItemId ? 'Bind a sticker' : 'Scan label';
  if (reading?.code) {
    return (
      <Screen
        title={title}
        footer={<Button variant="outlined" icon="qrcode-scan" label="Scan again" onPress={clear} />}
      >
        {bindItemId ? (
          <Binding refusal={reading.refusal} />
        ) : (
          <LabelResult {...reading} siteId={siteId} inspectionId={inspectionId} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button label={bindItemId ? 'Bind' : 'Find item'} onPress={() => read(typing, true)} />
      }
    >
      <Viewfinder onScan={(text) => read(text, false)} />
      <TextField
        label={bindItemId ? 'Or type the sticker’s code' : 'Or type its number'}
        placeholder={bindItemId ? undefined : 'K7-0142'}
        value={typing}
        error={reading && !typing.trim() ? 'Type what is printed on the label.' : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={setTyping}
        onSubmitEditing={() => read(typing, true)}
      />
    </Screen>
  );
}

function Binding({ refusal }: Readonly<{ refusal?: string }>) {
  if (!refusal) return <Loading label="Binding the sticker" />;
  return (
    <EmptyState
      icon="qrcode-remove"
      tone="bad"
      title="The sticker was not bound"
      message={refusal}
    />
  );
}
