import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceSheet } from '../../components/ChoiceSheet';
import { FieldButton } from '../../components/FieldButton';
import type { Option } from '../../components/options';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../theme/useIsWide';

type Props = Readonly<{
  /** As the file has it. */
  written: string;
  detail?: string;
  options: readonly Option[];
  value: string | undefined;
  onChange: (value: string) => unknown;
  /** Also takes a typed answer. */
  open?: boolean;
}>;

/** Something in the file, beside what it will become. */
export function MatchRow({ written, detail, options, value, onChange, open }: Props) {
  const [choosing, setChoosing] = useState(false);
  const cramped = useIsCramped();
  return (
    <Row wrap>
      <View style={[styles.written, cramped && styles.ownLine]}>
        <Text variant="strong">{written}</Text>
        {detail ? (
          <Text variant="small" tone={value ? 'muted' : 'bad'} numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.choice}>
        <FieldButton
          label={written}
          text={options.find((option) => option.value === value)?.label ?? value ?? ''}
          error={value ? undefined : detail}
          onPress={() => setChoosing(true)}
        />
      </View>
      {choosing && (
        <ChoiceSheet
          title={written}
          options={options}
          selected={value ? [value] : []}
          onPick={onChange}
          onOther={open ? onChange : undefined}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  written: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  ownLine: { flexBasis: '100%' },
  choice: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
