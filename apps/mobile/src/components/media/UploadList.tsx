import { figure } from '@emberseal/domain/text/counting';

import { useUploads, type ListedUpload } from '../../application/media/useUploads';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { SectionHeading } from '../SectionHeading';
import { SomeOf } from '../SomeOf';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { StrandedUploads } from './StrandedUploads';
import { Thumbnail } from './Thumbnail';

const WORDS = {
  queued: 'Waiting its turn',
  noStore: 'Only on this device',
  refused: 'Kept with its refused change',
  failed: 'Failed. Safe on this device.',
  noSignal: 'Waiting for signal',
  noAccess: 'Kept until you have access to its site again',
  noWifi: 'Waiting for Wi-Fi',
  retrying: 'Did not get through. Trying again soon.',
};

const ICONS = {
  photo: 'image-outline',
  video: 'video-outline',
  document: 'file-pdf-box',
  plan: 'floor-plan',
} as const;

/** The upload queue under its own heading. With nothing pending it shows nothing. */
export function UploadList() {
  const { uploads, retry, discard } = useUploads();
  if (uploads.length === 0) return null;
  const failed = uploads.flatMap(({ id, state }) => (state === 'failed' ? id : []));
  const stranded = uploads.flatMap(({ id, state }) => (state === 'noAccess' ? id : []));
  return (
    <Stack gap="tiny">
      <SectionHeading title="Uploads" />
      {uploads.some(({ state }) => state === 'noStore') && (
        <Banner
          tone="waiting"
          title="These files are only on this device"
          message="Your provider has not set up file storage. They are safe here, and will upload once there is somewhere to send them."
        />
      )}
      {stranded.length > 0 && (
        <StrandedUploads ids={stranded} onDiscard={() => discard(stranded)} />
      )}
      {failed.length > 1 && (
        <Banner
          tone="bad"
          message={`${figure(failed.length)} uploads failed. They are safe on this device.`}
          action={{ label: 'Retry all', onPress: () => retry(failed) }}
        />
      )}
      <SomeOf list={uploads}>
        {(upload) => (
          <UploadRow key={upload.id} upload={upload} onRetry={() => retry([upload.id])} />
        )}
      </SomeOf>
    </Stack>
  );
}

function UploadRow({ upload, onRetry }: Readonly<{ upload: ListedUpload; onRetry(): unknown }>) {
  const { scope, kind, title, thumbnail, state, progress } = upload;
  const failed = state === 'failed';
  return (
    <ListRow
      title={title}
      leading={<Thumbnail scope={scope} file={thumbnail} label={title} icon={ICONS[kind]} />}
      trailing={
        failed && (
          <Button
            variant="outlined"
            label="Retry"
            aria-label={`Retry ${title}`}
            onPress={onRetry}
          />
        )
      }
    >
      {state === 'sending' ? (
        <ProgressBar label={title} segments={[{ value: progress, tone: 'accent' }]} total={1} />
      ) : (
        <Text variant="small" tone={failed ? 'bad' : 'muted'}>
          {WORDS[state]}
        </Text>
      )}
    </ListRow>
  );
}
