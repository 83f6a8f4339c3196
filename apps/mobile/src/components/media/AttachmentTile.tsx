import { StyleSheet, View } from 'react-native';

import { filesOf, type Attachment } from '@emberseal/domain/media/model';
import { lengthText, sizeText } from '@emberseal/domain/media/wording';

import { useFilesToCome } from '../../application/media/useFilesToCome';
import { useFileUri } from '../../application/media/useFileUri';
import { radius, space } from '../../theme/scale';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { ABSENCES } from './absences';
import { byline } from './byline';
import { Thumbnail } from './Thumbnail';

export const TILE_SIZE = 96;

type Props = Readonly<{
  scope: string;
  attachment: Attachment;
  label: string;
  size?: number;
  onPress(): void;
}>;

export function AttachmentTile({ scope, attachment, label, size = TILE_SIZE, onPress }: Props) {
  const { thumbnail, seconds } = attachment;
  const { state } = useFileUri(scope, thumbnail);
  return (
    <Tappable aria-label={`Open ${label}`} onPress={onPress} style={styles.tile}>
      <Thumbnail scope={scope} file={thumbnail} label={label} size={size} />
      {seconds !== undefined && state === 'ready' && (
        <View style={styles.corner}>
          <Badge icon="play" label={lengthText(seconds)} />
        </View>
      )}
    </Tappable>
  );
}

export function DocumentRow({ scope, attachment, onPress }: Props) {
  const { name, original, thumbnail } = attachment;
  const { icon, title } = ABSENCES.notUploaded;
  const toCome = useFilesToCome(scope, filesOf(attachment));
  return (
    <ListRow
      title={name}
      subtitle={`${sizeText(original.bytes)} · ${byline(attachment)}`}
      leading={
        <Thumbnail scope={scope} file={thumbnail} label="Preview" size={48} icon="file-pdf-box" />
      }
      onPress={onPress}
    >
      {toCome > 0 && (
        <Row>
          <Badge icon={icon} label={title} />
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.field },
  corner: { position: 'absolute', left: space.tiny, bottom: space.tiny },
});
