import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { PermissionDenied } from '../../application/media/capture';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

type Props = Readonly<{ denied: PermissionDenied; onClose: () => void }>;

export function PermissionSheet({ denied, onClose }: Props) {
  // No page may link to a browser's settings.
  const inBrowser = Platform.OS === 'web';
  return (
    <Sheet
      title={`Allow the ${denied.device}`}
      onClose={onClose}
      gap="small"
      footer={
        inBrowser ? (
          <Button label="OK" onPress={onClose} />
        ) : (
          <Button label="Open Settings" onPress={() => openSettings().then(onClose)} />
        )
      }
    >
      <Text>
        {denied.message}{' '}
        {inBrowser
          ? 'Select the icon beside the address, allow access for this site, and try again.'
          : 'Turn access on in Settings, and try again.'}
      </Text>
      <Text tone="muted">
        You can still choose photos, videos and documents that you already have.
      </Text>
    </Sheet>
  );
}
