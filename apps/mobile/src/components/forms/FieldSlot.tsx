import { dequal } from 'dequal';
import { memo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Field, FieldType, Value } from '@emberseal/domain/forms/model';
import { isAnswered } from '@emberseal/domain/forms/values';

import { space } from '../../theme/scale';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { MultiSelectAnswer, SelectAnswer, YesNoAnswer } from './ChoiceAnswers';
import type { ControlProps, OnAnswer } from './controls';
import { EarlierAnswer } from './EarlierAnswer';
import { NumberAnswer } from './NumberAnswer';
import { DateAnswer, FilesAnswer, TextAnswer } from './PlainAnswers';
import { SignatureAnswer } from './SignatureAnswer';
import { SystemAnswer } from './SystemAnswer';
import type { Destination } from './useAnswers';
import { useScrollToField } from './useScrollToField';

const CONTROLS: Partial<Record<FieldType, ComponentType<ControlProps>>> = {
  text: TextAnswer,
  number: NumberAnswer,
  select: SelectAnswer,
  multiSelect: MultiSelectAnswer,
  yesNo: YesNoAnswer,
  date: DateAnswer,
  signature: SignatureAnswer,
  photo: FilesAnswer,
  video: FilesAnswer,
  document: FilesAnswer,
  system: SystemAnswer,
};

export type SlotProps = Readonly<{
  field: Field;
  value?: Value;
  copied?: Value;
  earlier?: Value;
  destination?: Destination;
  onAnswer: OnAnswer;
}>;

type Props = SlotProps & Readonly<{ path: string; error?: string }>;

/** One field. None of its props changes when another is answered, so a keystroke redraws one. */
export const FieldSlot = memo(function FieldSlot(props: Props) {
  const { field, path, value, error, copied, earlier, destination, onAnswer } = props;
  const { viewRef, inputRef } = useScrollToField(destination);
  const { type, label, required, help } = field;
  const Control = CONTROLS[type];
  const note = isAnswered(value) && dequal(value, copied) && <CopiedMark />;
  return (
    <View ref={viewRef} style={[styles.slot, widthOf(field)]}>
      {Control && (
        <Control
          {...{ field, path, value, inputRef }}
          frame={{ label, required, help, error, note }}
          onChange={(next) => onAnswer(path, next)}
        />
      )}
      {isAnswered(earlier) && !isAnswered(value) && <EarlierAnswer field={field} value={earlier} />}
    </View>
  );
});

function CopiedMark() {
  return (
    <Row gap="tiny">
      <Icon name="content-copy" tone="accent" size="small" />
      <Text variant="small" tone="accent">
        Copied
      </Text>
    </Row>
  );
}

function widthOf({ type, common }: Field) {
  if (type === 'number') return common?.length ? styles.roomy : styles.narrow;
  return type === 'photo' || type === 'video' ? styles.roomy : styles.whole;
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, flexShrink: 1, gap: space.tiny },
  narrow: { flexBasis: 140 },
  roomy: { flexBasis: 320 },
  whole: { flexBasis: '100%' },
});
