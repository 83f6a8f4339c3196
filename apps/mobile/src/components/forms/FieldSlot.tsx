import { dequal } from 'dequal';
import { memo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Field, FieldType, Value } from '@emberseal/domain/forms/model';
import { attachmentsOf, isAnswered } from '@emberseal/domain/forms/values';

import { space, touchTarget } from '../../theme/scale';
import { textScale } from '../../theme/textScale';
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

type Props = SlotProps &
  Pick<ControlProps, 'nextPhoto'> &
  Readonly<{ path: string; error?: string }>;

/** One field. None of its props changes when another is answered, so a keystroke redraws one. */
export const FieldSlot = memo(function FieldSlot(props: Props) {
  const { field, path, value, error, copied, earlier, destination, nextPhoto, onAnswer } = props;
  const { viewRef, inputRef } = useScrollToField(destination);
  const { type, label, required, help } = field;
  const Control = CONTROLS[type];
  const note = isAnswered(value) && dequal(value, copied) && <CopiedMark />;
  return (
    <View ref={viewRef} style={[styles.slot, widthOf(field, value)]}>
      {Control && (
        <Control
          {...{ field, path, value, inputRef, nextPhoto }}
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

/** Half a phone's line holds three common sizes, or one picture and the buttons that add more. */
const HALF_LINE = 3 * touchTarget + 2 * space.tiny;

function widthOf({ type, common = [] }: Field, value: Value | undefined) {
  if (type === 'number') return common.length % 3 === 0 ? styles.narrow : styles.roomy;
  if (type !== 'photo' && type !== 'video') return styles.whole;
  return attachmentsOf(value).length > 1 ? styles.roomy : styles.narrow;
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, flexShrink: 1, gap: space.tiny },
  narrow: { flexBasis: HALF_LINE * textScale() },
  roomy: { flexBasis: 320 },
  whole: { flexBasis: '100%' },
});
