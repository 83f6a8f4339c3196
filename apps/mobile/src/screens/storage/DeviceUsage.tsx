import { sizeText } from '@emberseal/domain/media/wording';

import type { Usage } from '../../application/media/useStorage';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/dialogs';
import { notify } from '../../components/notices';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

type Props = Readonly<{ usage: Usage; unsentBytes: number; onFreeUp: () => Promise<number> }>;

const FREE_UP = {
  title: 'Free up space?',
  message:
    'This removes videos and full-size photos that have been uploaded, and the photos and documents of sites that you do not keep offline. They download again when you open them. Unsent files stay.',
  confirmLabel: 'Free up space',
};

export function DeviceUsage({ usage: { used, free }, unsentBytes, onFreeUp }: Props) {
  async function freeUp() {
    if (!(await confirm(FREE_UP))) return;
    const freed = await onFreeUp();
    notify(
      freed ? `${sizeText(freed)} freed` : 'Everything here is unsent or kept for offline use',
    );
  }

  return (
    <Card>
      <Row wrap justify="space-between">
        <Stack gap="none">
          <Text variant="display">{sizeText(used)}</Text>
          <Text variant="small" tone="muted">
            of files on this device
          </Text>
        </Stack>
        <Button variant="outlined" label="Free up space" onPress={freeUp} />
      </Row>
      <ProgressBar
        label="Space used"
        segments={[{ value: used, tone: 'accent' }]}
        total={used + free}
      />
      <Row wrap justify="space-between">
        <Text variant="small" tone="muted">{`Room for ${sizeText(free)} more`}</Text>
        {unsentBytes > 0 && (
          <Badge
            tone="waiting"
            icon="cloud-upload-outline"
            label={`${sizeText(unsentBytes)} not sent yet`}
          />
        )}
      </Row>
    </Card>
  );
}
