import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawingOf, type Stroke } from '@emberseal/domain/forms/filling/signatures';
import type { Signature } from '@emberseal/domain/forms/model';
import { LIMITS } from '@emberseal/domain/limits';

import { radius, space } from '../../theme/scale';
import { useGutter } from '../../theme/useIsWide';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { useSurroundings } from './controls';
import { SignaturePad } from './SignaturePad';

type Props = Readonly<{
  title: string;
  onSigned: (signature: Signature) => void;
  onClose: () => void;
}>;

/** The sheet does not scroll, so that a stroke is never taken for a swipe. */
export function SignatureSheet({ title, onSigned, onClose }: Props) {
  const { colours } = useTheme();
  const { myName, now } = useSurroundings().library;
  const [name, setName] = useState(myName);
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const [wipes, setWipes] = useState(0);
  const [attempted, setAttempted] = useState(false);
  const unsigned = attempted && strokes.length === 0;

  function wipe() {
    setStrokes([]);
    setWipes(wipes + 1);
  }

  function accept() {
    const drawing = drawingOf(strokes);
    setAttempted(true);
    if (!drawing || !name.trim()) return;
    onSigned({ ...drawing, name: name.trim(), at: now() });
    onClose();
  }

  return (
    <Sheet
      {...{ title, onClose }}
      scroll={false}
      dirty={strokes.length > 0}
      footer={
        <ButtonRow>
          <Button variant="outlined" label="Clear" onPress={wipe} />
          <Button label="Use signature" onPress={accept} />
        </ButtonRow>
      }
    >
      <Stack grow gap="small" style={{ paddingHorizontal: useGutter() }}>
        <TextField
          required
          label="Signer’s name"
          autoCapitalize="words"
          maxLength={LIMITS.nameCharacters}
          value={name}
          error={attempted && !name.trim() ? 'Type the name of the person signing.' : undefined}
          onChangeText={setName}
        />
        <Text variant="label" tone={unsigned ? 'bad' : 'muted'} aria-live="polite">
          {unsigned ? 'Sign in the box first' : 'Sign in the box'}
        </Text>
        <View
          style={[styles.pad, { backgroundColor: colours.field, borderColor: colours.outline }]}
        >
          <SignaturePad
            key={wipes}
            ink={colours.text}
            paper={colours.field}
            onStrokes={setStrokes}
          />
          <View style={[styles.line, { borderColor: colours.outline }]}>
            <Icon name="close" tone="muted" size="small" />
          </View>
        </View>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    maxHeight: 480,
    marginBottom: space.small,
    borderWidth: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  line: {
    position: 'absolute',
    left: space.section,
    right: space.section,
    bottom: '35%',
    paddingBottom: space.tiny,
    borderBottomWidth: 1,
    pointerEvents: 'none',
  },
});
