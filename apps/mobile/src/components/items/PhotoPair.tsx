import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { attachmentsIn } from '@emberseal/domain/forms/answers';
import { labelledPhotos } from '@emberseal/domain/forms/digest';
import { visibleValues } from '@emberseal/domain/forms/fields';
import type { Template, Values } from '@emberseal/domain/forms/model';
import type { Attachment } from '@emberseal/domain/media/model';

import { useFileUri } from '../../application/media/useFileUri';
import { radius } from '../../theme/scale';
import { Gallery } from '../media/Gallery';
import { StoredImage } from '../media/StoredImage';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

type Props = Readonly<{ siteId: string; template: Template; values: Values }>;

export function PhotoPair({ siteId, template, values }: Props) {
  const [openId, setOpenId] = useState<string>();
  const pair = labelledPhotos(template, values)
    .slice(0, 2)
    .map(({ label, photo }) => ({ label: label.replace(/ photo$/, ''), photo }));
  if (pair.length === 0) return null;
  return (
    <Row gap="medium">
      {pair.map(({ label, photo }) => (
        <Stack key={photo.id} gap="tiny" style={styles.half}>
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <Tappable
            aria-label={`${label} photo`}
            style={styles.photo}
            onPress={() => setOpenId(photo.id)}
          >
            <Picture {...{ siteId, photo, label }} />
          </Tappable>
        </Stack>
      ))}
      {openId !== undefined && (
        <Gallery
          scope={siteId}
          label={template.name}
          attachments={attachmentsIn(visibleValues(template, values))}
          startId={openId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Row>
  );
}

type PictureProps = Readonly<{ siteId: string; photo: Attachment; label: string }>;

/** With no signal, the thumbnail may be all that the device has. */
function Picture({
  siteId,
  photo: { original, view = original, thumbnail = view },
  label,
}: PictureProps) {
  const file = useFileUri(siteId, view).state === 'ready' ? view : thumbnail;
  return <StoredImage scope={siteId} file={file} label={label} style={styles.photo} />;
}

const styles = StyleSheet.create({
  half: { flex: 1, maxWidth: '50%' },
  photo: { aspectRatio: 1, borderRadius: radius.field },
});
