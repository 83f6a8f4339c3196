import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Attachment } from '@emberseal/domain/media/model';

import { radius } from '../../theme/scale';
import { Chip } from '../Chip';
import { Gallery } from '../media/Gallery';
import { Thumbnail } from '../media/Thumbnail';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { THUMBNAIL_SIZE } from './ItemRow';

const MOST_SHOWN = 4;

type Props = Readonly<{ siteId: string; photos: readonly Attachment[] }>;

export function PhotoStrip({ siteId, photos }: Props) {
  const [openId, setOpenId] = useState<string>();
  const firstHidden = photos[MOST_SHOWN];
  return (
    <Row wrap style={styles.strip}>
      {photos.slice(0, MOST_SHOWN).map(({ id, thumbnail }, index) => (
        <Tappable
          key={id}
          aria-label={`Open photo ${index + 1}`}
          style={styles.photo}
          onPress={() => setOpenId(id)}
        >
          <Thumbnail scope={siteId} file={thumbnail} size={THUMBNAIL_SIZE} label="Photo" />
        </Tappable>
      ))}
      {firstHidden && (
        <Chip
          label={`${photos.length - MOST_SHOWN} more`}
          onPress={() => setOpenId(firstHidden.id)}
        />
      )}
      {openId !== undefined && (
        <Gallery
          scope={siteId}
          label="Photos"
          attachments={photos}
          startId={openId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 1 },
  photo: { borderRadius: radius.field },
});
