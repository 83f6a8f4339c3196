import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { loadDecoder } from '../../../application/media/capture';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { darkTheme } from '../../../theme/palette';
import { radius, space } from '../../../theme/scale';
import { Aim } from './Aim';

/** Our own labels are QR codes. Other firms' stickers may be any of these. */
const CODES: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'aztec', 'code128', 'code39', 'code93', 'ean13', 'itf14'],
};

// No page may link to a browser's settings.
const IN_BROWSER = Platform.OS === 'web';

const ADVICE = {
  failed: 'It may be in use by another app.',
  denied: IN_BROWSER
    ? 'Select the icon beside the address, and allow the camera for this site.'
    : 'Emberseal needs it to read labels. Turn access on in Settings.',
};

type Phase = 'asking' | 'ready' | keyof typeof ADVICE;

export function Viewfinder({ onScan }: Readonly<{ onScan: (text: string) => void }>) {
  const focused = useIsFocused();
  const [phase, setPhase] = useState<Phase>('asking');
  const [torch, setTorch] = useState(false);
  const [, requestPermission] = useCameraPermissions({ get: false });
  useEffect(() => {
    if (phase !== 'asking') return;
    loadDecoder();
    requestPermission().then(
      ({ granted }) => setPhase(granted ? 'ready' : 'denied'),
      () => setPhase('failed'),
    );
  }, [phase, requestPermission]);

  if (phase === 'denied' || phase === 'failed') {
    return (
      <Card>
        <EmptyState
          icon="camera-off-outline"
          tone="neutral"
          title="The camera is not available"
          message={`${ADVICE[phase]} You can still type the number below.`}
          action={
            phase === 'denied' && !IN_BROWSER && { label: 'Open Settings', onPress: openSettings }
          }
        >
          <Button variant="text" label="Try again" onPress={() => setPhase('asking')} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <View style={styles.window}>
      {phase === 'ready' && focused && (
        <CameraView
          facing="back"
          barcodeScannerSettings={CODES}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setPhase('failed')}
          enableTorch={torch}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Aim />
      {!IN_BROWSER && (
        <View style={styles.torch}>
          <IconButton
            raised
            icon="flashlight"
            label="Torch"
            selected={torch}
            onPress={() => setTorch(!torch)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flexGrow: 1,
    minHeight: 300,
    maxHeight: 520,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: darkTheme.colours.surface,
  },
  torch: { position: 'absolute', right: space.medium, bottom: space.medium },
});
