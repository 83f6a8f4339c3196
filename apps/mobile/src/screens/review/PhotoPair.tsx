import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { attachmentsIn } from '@emberseal/domain/forms/answers';
import { beforeAndAfter } from '@emberseal/domain/forms/digest';
import { visibleValues } from '@emberseal/domain/forms/fields';
import type { Template, Values } from '@emberseal/domain/forms/model';

import { radius } from '../../theme/scale';
import { Gallery } from '../../components/media/Gallery';
import { StoredImage } from '../../components/media/StoredImage';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';

type Props = Readonly<{ siteId: string; template: Template; values: Values }>;

export function PhotoPair({ siteId, template, values }: Props) {
  const [openId, setOpenId] = useState<string>();
  const { before, after } = beforeAndAfter(template, values);
  const pair = [
    before && { label: 'Before', photo: before },
    after && { label: 'After', photo: after },
  ].filter((side) => side !== undefined);
  if (pair.length === 0) return null;
  return (
    <Row gap="medium">
      {pair.map(({ label, photo }) => (
        <Stack key={label} gap="tiny" style={styles.half}>
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <Tappable
            aria-label={`${label} photo`}
            style={styles.photo}
            onPress={() => setOpenId(photo.id)}
          >
            <StoredImage
              scope={siteId}
              file={photo.view ?? photo.original}
              label={label}
              style={styles.photo}
            />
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

const styles = StyleSheet.create({
  half: { flex: 1, maxWidth: '50%' },
  photo: { aspectRatio: 1, borderRadius: radius.field },
});
