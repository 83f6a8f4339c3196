import { useState } from 'react';

import { withoutMarkup, type Attachment } from '@emberseal/domain/media/model';
import { isPhoto } from '@emberseal/domain/media/pictures';

import { useShareAttachment } from '../../application/media/useShareAttachment';
import { Chip } from '../Chip';
import { confirmRemoval } from '../dialogs';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { AttachmentView } from './AttachmentView';
import { byline } from './byline';
import { FullScreen } from './FullScreen';
import { Markup } from './Markup';

type Props = Readonly<{
  scope: string;
  /** What they show, such as the name of their field. */
  label: string;
  attachments: readonly Attachment[];
  startId?: string;
  /** Offers Markup. */
  onChange?: (attachment: Attachment) => unknown;
  onRemove?: (attachment: Attachment) => unknown;
  onClose: () => void;
}>;

/** Photos, videos and documents on the whole screen, one at a time. Open while rendered. */
export function Gallery({ scope, label, attachments, startId, ...props }: Props) {
  const { onChange, onRemove, onClose } = props;
  const share = useShareAttachment(scope);
  const [{ id, plain }, setShowing] = useState({ id: startId, plain: false });
  const [marking, setMarking] = useState(false);
  const attachment = attachments.find((other) => other.id === id) ?? attachments[0];
  if (!attachment) return null;

  const { kind, name, markup } = attachment;
  const place = attachments.indexOf(attachment);
  const shown = plain ? withoutMarkup(attachment) : attachment;
  const title = kind === 'document' ? name : label;
  const step = (by: number) =>
    setShowing({ id: attachments.at((place + by) % attachments.length)?.id, plain: false });

  const remove = async () => {
    if (!(await confirmRemoval(`this ${kind}`))) return;
    await onRemove?.(attachment);
    onClose();
  };

  const actions = (
    <>
      {onChange && kind === 'photo' && (
        <IconButton icon="draw" label="Mark up" onPress={() => setMarking(true)} />
      )}
      <IconButton
        icon="tray-arrow-down"
        label="Save a copy"
        onPress={() => share(name, shown.markup?.flattened ?? shown.original)}
      />
      {onRemove && <IconButton icon="delete-outline" label={`Remove ${kind}`} onPress={remove} />}
    </>
  );
  const copies = markup && (
    <Row wrap justify="center">
      <Chip label="Marked up" selected={!plain} onPress={() => setShowing({ id, plain: false })} />
      <Chip label="Original" selected={plain} onPress={() => setShowing({ id, plain: true })} />
    </Row>
  );
  const stepper = attachments.length > 1 && (
    <Row justify="center" gap="large">
      <IconButton icon="chevron-left" label={`Previous ${kind}`} onPress={() => step(-1)} />
      <Text tabular aria-live="polite">{`${place + 1} of ${attachments.length}`}</Text>
      <IconButton icon="chevron-right" label={`Next ${kind}`} onPress={() => step(1)} />
    </Row>
  );

  return (
    <FullScreen
      {...{ title, actions, onClose }}
      subtitle={byline(attachment)}
      footer={
        (copies || stepper) && (
          <>
            {copies}
            {stepper}
          </>
        )
      }
    >
      <AttachmentView
        key={attachment.id}
        scope={scope}
        attachment={shown}
        label={title}
        onStep={step}
      />
      {marking && onChange && isPhoto(attachment) && (
        <Markup
          {...{ scope, label, onChange }}
          photo={attachment}
          onClose={() => setMarking(false)}
        />
      )}
    </FullScreen>
  );
}
