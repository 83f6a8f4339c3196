import { useState } from 'react';

import type { Attachment, AttachmentKind } from '@emberseal/domain/media/model';
import useLatestCallback from 'use-latest-callback';

import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { AddAttachment, type Relay } from './AddAttachment';
import { AttachmentTile, DocumentRow } from './AttachmentTile';
import { Gallery } from './Gallery';

type Props = Relay &
  Readonly<{
    scope: string;
    kind: AttachmentKind;
    /** Names the controls and the upload. To show it, wrap this in a `Field`. */
    label: string;
    value: readonly Attachment[] | undefined;
    /** With none, the field is read-only. */
    onChange?: (value: Attachment[]) => unknown;
    max?: number;
    /** The side of each picture. */
    size?: number;
    /** False for those who may add but not remove. */
    removable?: boolean;
    /** The same after a restart, so that a photo finds this field if Android ended the app. */
    slot?: string;
  }>;

/** Photos, videos or documents: to add, open, mark up and remove. */
export function AttachmentsField({ scope, kind, label, value = [], onChange, ...props }: Props) {
  const { max = Infinity, removable = true, size, slot, shutterRef, next } = props;
  const [openId, setOpenId] = useState<string>();

  // A colleague's photo may arrive while the camera is open.
  const change = useLatestCallback((work: (now: readonly Attachment[]) => Attachment[]) =>
    onChange?.(work(value)),
  );
  const add = (added: Attachment[]) => change((now) => [...now, ...added]);
  const remove = (gone: Attachment) => change((now) => now.filter(({ id }) => id !== gone.id));
  const replace = (changed: Attachment) =>
    change((now) => now.map((other) => (other.id === changed.id ? changed : other)));

  const isDocument = kind === 'document';
  const Layout = isDocument ? Stack : Row;
  const Entry = isDocument ? DocumentRow : AttachmentTile;
  return (
    <Layout gap="small" {...(!isDocument && { wrap: true })}>
      {value.map((attachment, index) => (
        <Entry
          key={attachment.id}
          {...{ scope, attachment, size }}
          label={`${kind} ${index + 1}: ${label}`}
          onPress={() => setOpenId(attachment.id)}
        />
      ))}
      {onChange && (
        <AddAttachment
          {...{ scope, kind, label, slot, shutterRef, next }}
          compact={value.length > 0}
          room={max - value.length}
          onAdd={add}
          onReplace={replace}
        />
      )}
      {!onChange && value.length === 0 && <Text tone="muted">{`No ${kind}s`}</Text>}
      {openId !== undefined && (
        <Gallery
          {...{ scope, label }}
          // A document's own pages take the place of stepping from one to the next.
          attachments={isDocument ? value.filter(({ id }) => id === openId) : value}
          startId={openId}
          onChange={onChange && replace}
          onRemove={onChange && removable ? remove : undefined}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Layout>
  );
}
