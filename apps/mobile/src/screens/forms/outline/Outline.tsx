import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { blankField, withFieldAt, withSection } from '@emberseal/domain/forms/design/editing';
import { outlineOf, withLineMoved } from '@emberseal/domain/forms/design/outline';
import { FIELD_TYPE_NAMES } from '@emberseal/domain/forms/design/settings';
import { fieldsByKey, partKey } from '@emberseal/domain/forms/fields';
import { FIELD_TYPES, type FieldType } from '@emberseal/domain/forms/model';

import { Button } from '../../../components/Button';
import { List } from '../../../components/List';
import { MenuSheet } from '../../../components/Menu';
import { Stack } from '../../../components/Stack';
import { space } from '../../../theme/scale';
import { FIELD_LOOKS } from '../fieldLooks';
import type { FormBuilder } from '../useFormBuilder';
import { FormDetails } from './FormDetails';
import { lineWords } from './lineWords';
import { OutlineLine } from './OutlineLine';
import { useDrag } from './useDrag';

export function Outline({ builder }: Readonly<{ builder: FormBuilder }>) {
  const { design, edit, library, problems, selected, select } = builder;
  const [addingTo, setAddingTo] = useState<string>();
  const drag = useDrag(
    useCallback((from, to) => edit((form) => withLineMoved(form, from, to)), [edit]),
  );
  const faulty = new Set(problems.map(({ key }) => key));

  function addField(parentKey: string, type: FieldType) {
    const field = blankField(library.newId(), type);
    edit((form) => withFieldAt(form, field, { parentKey }));
    select(field.key);
  }

  function addSection() {
    const section = { key: library.newId(), title: '', fields: [] };
    edit((form) => withSection(form, section));
    select(partKey(section));
  }

  const typesFor = (parentKey: string) =>
    FIELD_TYPES.filter((type) => type !== 'group' || !fieldsByKey(design).has(parentKey)).map(
      (type) => ({
        ...FIELD_LOOKS[type],
        label: FIELD_TYPE_NAMES[type],
        onPress: () => addField(parentKey, type),
      }),
    );

  return (
    <>
      <List
        data={outlineOf(design)}
        keyExtractor={({ kind, key }) => `${kind} ${key}`}
        getItemType={({ kind }) => kind}
        header={<FormDetails builder={builder} />}
        renderItem={({ item: line, index }) => (
          <OutlineLine
            {...lineWords(line)}
            {...{ index, drag }}
            kind={line.kind}
            partKey={line.key}
            nested={Boolean(line.group)}
            selected={line.key === selected}
            faulty={faulty.has(line.key)}
            onPress={line.kind === 'end' ? setAddingTo : select}
          />
        )}
        footer={
          <Stack style={styles.footer}>
            <Button variant="outlined" icon="plus" label="Add section" onPress={addSection} />
          </Stack>
        }
      />
      <MenuSheet
        title="Add a field"
        visible={addingTo !== undefined}
        actions={addingTo ? typesFor(addingTo) : []}
        onClose={() => setAddingTo(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.small } });
