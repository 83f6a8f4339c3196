import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Result, ResultValues } from '@emberseal/domain/inspections/model';
import { BLANK, editsBetween } from '@emberseal/domain/merge/cells';
import type { Stamped } from '@emberseal/domain/merge/model';

import { useCommands } from '../../../application/commands';
import { useKeptForms } from '../../../application/keptForms';
import { FormSheet } from '../../../components/FormSheet';
import { IconButton } from '../../../components/IconButton';
import { PhotosField } from '../../../components/issues/PhotosField';
import { TextField } from '../../../components/TextField';
import { useKeptForm, type Keeping } from '../../../components/useKeptForm';
import { space } from '../../../theme/scale';
import type { StopProps } from './useChecklist';

type Props = StopProps & Readonly<{ result: Result | null | undefined }>;

const keptId = ({ checklist, stop }: StopProps) => `note/${checklist.inspection.id}/${stop.itemId}`;

export function NoteButton(props: Props) {
  const unfinished = useKeptForms().find(keptId(props));
  const [open, setOpen] = useState(unfinished !== undefined);
  return (
    <View style={styles.tucked}>
      <IconButton
        icon="camera-plus-outline"
        tone="accent"
        label="Note and photos"
        onPress={() => setOpen(true)}
      />
      {open && props.result !== undefined && (
        <NoteSheet {...props} onClose={() => setOpen(false)} />
      )}
    </View>
  );
}

function NoteSheet({
  checklist,
  stop,
  result,
  onClose,
}: Props & Readonly<{ onClose: () => void }>) {
  const { siteId, inspection } = checklist;
  const { run } = useCommands();
  const current: Stamped<ResultValues> = result ?? BLANK;
  const keeping: Keeping = {
    id: keptId({ checklist, stop }),
    siteId,
    title: `${stop.item.number} · Inspection note`,
    place: ['Inspection', { siteId, inspectionId: inspection.id, itemId: stop.itemId }],
    onEnd: onClose,
  };
  const form = useKeptForm(keeping, {
    initial: {
      note: current.values.note ?? '',
      photos: current.values.photos ?? [],
      showing: current,
    },
    problems: () => ({}),
    async onSubmit({ note, photos, showing }) {
      const edits = editsBetween(showing, {
        ...showing.values,
        note: note.trim() || undefined,
        photos,
      });
      if (edits.length > 0) {
        await run('result.note', siteId, {
          inspectionId: inspection.id,
          itemId: stop.itemId,
          edits,
        });
      }
    },
  });
  return (
    <FormSheet
      title="Note and photos"
      subtitle={stop.item.number}
      form={form}
      onClose={form.end}
      submitLabel="Save"
    >
      <PhotosField siteId={siteId} label="Photos" slot={form.slot} {...form.field('photos')} />
      <TextField multiline label="Note" {...form.text('note')} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ tucked: { margin: -space.small } });
