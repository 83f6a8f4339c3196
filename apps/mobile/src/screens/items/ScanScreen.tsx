import { useState } from 'react';

import { codeIn } from '@emberseal/domain/items/labels';

import { useBindLabel } from '../../application/items/labels';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { haptic } from '../../components/haptics';
import { Loading } from '../../components/Loading';
import { messageOf, notify } from '../../components/notices';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAction } from '../../components/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { LabelResult } from './scan/LabelResult';
import { Viewfinder } from './scan/Viewfinder';

type Reading = Readonly<{ code: string; typed: boolean; refusal?: string }>;

export function ScanScreen({ route }: ScreenProps<'Scan'>) {
  const { siteId, bindItemId, inspectionId } = route.params ?? {};
  const go = useGo();
  const bindLabel = useBindLabel();
  const [typing, setTyping] = useState('');
  const [reading, setReading] = useState<Reading>();

  // A camera reports the same code many times a second.
  const { run: read } = useAction(async (text: string, typed: boolean) => {
    const code = codeIn(text);
    setReading({ code, typed });
    if (!typed) haptic('tap');
    if (!code || !siteId || !bindItemId) return;
    try {
      await bindLabel(siteId, bindItemId, code);
      notify('Label bound');
      go.back();
    } catch (error) {
      setReading({ code, typed, refusal: messageOf(error) });
    }
  });

  const title = bindItemId ? 'Bind a sticker' : 'Scan label';
  if (reading?.code) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            variant="outlined"
            icon="qrcode-scan"
            label="Scan again"
            onPress={() => setReading(undefined)}
          />
        }
      >
        {!bindItemId ? (
          <LabelResult {...reading} siteId={siteId} inspectionId={inspectionId} />
        ) : reading.refusal ? (
          <Banner tone="bad" title="The sticker was not bound" message={reading.refusal} />
        ) : (
          <Loading label="Binding the sticker" />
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
