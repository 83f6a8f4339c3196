import { useState } from 'react';

import { MARK_LIMITS, type Mark } from '@emberseal/domain/media/marks';
import type { Attachment } from '@emberseal/domain/media/model';
import type { Photo } from '@emberseal/domain/media/pictures';

import { useMarkup } from '../../application/media/useMarkup';
import { Button, type Action } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { askText, confirm } from '../dialogs';
import { IconButton } from '../IconButton';
import { useAction } from '../useAction';
import { FullScreen } from './FullScreen';
import { MarksLayer } from './MarksLayer';
import { MarkupCanvas } from './MarkupCanvas';
import { MarkupTools, TOOLS, type Brush } from './MarkupTools';
import { WithFile } from './WithFile';

type Props = Readonly<{
  scope: string;
  label: string;
  photo: Photo;
  onChange: (photo: Attachment) => unknown;
  /** Opens the camera again, once this photo is saved. */
  onAnother?: () => unknown;
  /** Opens the camera for the next field, once this photo is saved. */
  next?: Action;
  onClose: () => void;
}>;

const WORDS = {
  title: 'Add text',
  label: 'Words on the photo',
  confirmLabel: 'Add',
  maxLength: MARK_LIMITS.characters,
  suggestions: ['Gap', 'Unsealed', 'Damaged', 'No label'],
};

const DISCARD = {
  title: 'Discard your marks?',
  message: 'The photo itself is kept.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep drawing',
  danger: true,
};

export function Markup({ scope, label, photo, onChange, onAnother, next, onClose }: Props) {
  const [brush, setBrush] = useState<Brush>({ tool: 'arrow', ink: 'red' });
  const markup = useMarkup({
    ...{ scope, label, photo },
    renderMarks: (marks) => <MarksLayer marks={marks} photo={photo} />,
  });
  const saving = useAction(async (then: () => unknown) => {
    if (markup.changed) await onChange(await markup.save());
    await then();
  });
  const adding = useAction(async (trail: Mark) => {
    if (saving.busy) return;
    if (trail.tool !== 'text') return markup.add(trail);
    const text = await askText(WORDS);
    if (text) markup.add({ ...trail, text });
  });

  async function leave() {
    if (!markup.changed || (await confirm(DISCARD))) onClose();
  }

  return (
    <FullScreen
      title="Markup"
      subtitle={TOOLS.find(({ tool }) => tool === brush.tool)?.hint}
      onClose={leave}
      actions={
        <>
          <IconButton icon="undo" label="Undo" disabled={!markup.canUndo} onPress={markup.undo} />
          <IconButton icon="redo" label="Redo" disabled={!markup.canRedo} onPress={markup.redo} />
        </>
      }
      footer={
        <>
          <MarkupTools brush={brush} onChange={setBrush} />
          {next && (
            <Button
              variant="outlined"
              icon="camera-outline"
              label={next.label}
              onPress={() => saving.run(next.onPress)}
            />
          )}
          <ButtonRow>
            {onAnother && (
              <Button
                variant="outlined"
                label="Take another"
                onPress={() => saving.run(onAnother)}
              />
            )}
            <Button label="Save photo" busy={saving.busy} onPress={() => saving.run(onClose)} />
          </ButtonRow>
        </>
      }
    >
      <WithFile key={photo.id} scope={scope} file={photo.markup?.plain.view ?? photo.view}>
        {(viewUri, frame) => (
          <MarkupCanvas {...{ scope, photo, viewUri, frame, brush }} onMark={adding.run}>
            {markup.layer}
          </MarkupCanvas>
        )}
      </WithFile>
      {markup.stage}
    </FullScreen>
  );
}
