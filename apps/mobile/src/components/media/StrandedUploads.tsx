import { counted } from '@emberseal/domain/text/counting';

import { useRefusedWork } from '../../application/sync/useRefusedWork';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { confirm } from '../dialogs';
import { Row } from '../Row';
import { Stack } from '../Stack';

type Props = Readonly<{ ids: readonly string[]; onDiscard: () => Promise<void> }>;

/** Uploads whose records reached the server before their author's write access ended. */
export function StrandedUploads({ ids, onDiscard }: Props) {
  const { shareUploads } = useRefusedWork();
  const uploads = counted(ids.length, 'upload');

  async function discardOnPurpose() {
    const sure = await confirm({
      title: `Discard ${uploads}?`,
      message: 'The files are only on this device. Export them first to keep a copy.',
      confirmLabel: 'Discard for good',
      danger: true,
    });
    if (sure) await onDiscard();
  }

  return (
    <Stack gap="small">
      <Banner
        tone="bad"
        message={`${uploads} cannot be sent until your administrator gives you write access again.`}
      />
      <Row wrap>
        <Button variant="outlined" label="Export files" onPress={() => shareUploads(ids)} />
        <Button variant="danger" label="Discard files" onPress={discardOnPurpose} />
      </Row>
    </Stack>
  );
}
