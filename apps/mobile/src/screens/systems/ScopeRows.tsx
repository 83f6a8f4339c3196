import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Meaning } from '@emberseal/domain/forms/model';
import type { ScopeRow } from '@emberseal/domain/systems/model';
import { SCOPE_AMOUNTS, SCOPE_NAMES } from '@emberseal/domain/systems/wording';

import { useFormLibrary } from '../../application/forms/library';
import type { KeyedRow } from '../../application/systems/systemProblems';
import { Banner } from '../../components/Banner';
import { AmountField } from '../../components/TypedField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MultiChoice } from '../../components/Choice';
import { confirmRemoval } from '../../components/dialogs';
import { IconButton } from '../../components/IconButton';
import type { Option } from '../../components/options';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useIsWide } from '../../theme/useIsWide';
import { useAnswersOffered } from './useAnswersOffered';

const BLANK: ScopeRow = { substrates: [], orientations: [], services: [], insulations: [] };
const NO_SERVICE = { services: [], insulations: [], minSize: undefined, maxSize: undefined };

type Props = Readonly<{ value: KeyedRow[]; error?: string; onChange: (rows: KeyedRow[]) => void }>;

export function ScopeRows({ value: rows, error, onChange }: Props) {
  const { newId } = useFormLibrary();
  const offered = useAnswersOffered();
  const replace = useLatestCallback((index: number, ...next: ScopeRow[]) =>
    onChange(
      rows.flatMap((one, at) =>
        at === index ? next.map((row, copy) => ({ key: copy ? newId() : one.key, row })) : one,
      ),
    ),
  );
  return (
    <>
      <SectionHeading title="Tested scope" />
      <Text variant="small" tone="muted">
        Add a row for each tested combination. Each service on a record must fit one whole row. What
        you leave empty is not checked.
      </Text>
      {rows.map(({ key, row }, index) => (
        <RowCard key={key} {...{ row, index, offered, replace }} />
      ))}
      {error ? <Banner tone="bad" message={error} /> : null}
      <Button
        variant="outlined"
        icon="plus"
        label="Add scope row"
        onPress={() => onChange([...rows, { key: newId(), row: BLANK }])}
      />
    </>
  );
}

type CardProps = Readonly<{
  row: ScopeRow;
  index: number;
  offered: (meaning: Meaning) => Option[];
  replace: (index: number, ...rows: ScopeRow[]) => void;
}>;

const RowCard = memo(function RowCard({ row, index, offered, replace }: CardProps) {
  const wide = useIsWide();
  const title = `Scope row ${index + 1}`;
  const set = (limits: Partial<ScopeRow>) => replace(index, { ...row, ...limits });
  const applies = (limit: object) => !(row.noServices && 'ofService' in limit);

  async function remove() {
    if (await confirmRemoval(title.toLowerCase())) replace(index);
  }

  const tools = (
    <Row gap="none">
      <IconButton
        icon="content-copy"
        label={`Duplicate ${title}`}
        onPress={() => replace(index, row, row)}
      />
      <IconButton icon="delete-outline" label={`Remove ${title}`} onPress={remove} />
    </Row>
  );
  return (
    <View role="group" aria-label={title}>
      <Card title={title} trailing={tools}>
        <SwitchRow
          label="Tested with no services"
          description="As joints and barriers are"
          value={row.noServices ?? false}
          onChange={(noServices) => set({ noServices, ...(noServices && NO_SERVICE) })}
        />
        <Row wrap gap="medium" align="flex-start">
          {SCOPE_NAMES.filter(applies).map(({ key, label, meaning }) => (
            <View key={key} style={styles.names}>
              <MultiChoice
                label={label}
                placeholder="Not checked"
                options={offered(meaning)}
                values={row[key]}
                onChange={(names) => set({ [key]: names })}
                onOther={(name) => set({ [key]: [...new Set([...row[key], name])] })}
              />
            </View>
          ))}
        </Row>
        <Row wrap gap="medium" align="flex-start">
          {SCOPE_AMOUNTS.filter(applies).map(({ key, label, unit }) => (
            <View key={key} style={[styles.amount, wide && styles.quarter]}>
              <AmountField
                {...{ label, unit }}
                value={row[key]}
                onChange={(amount) => set({ [key]: amount })}
              />
            </View>
          ))}
        </Row>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  quarter: { maxWidth: '23.75%' },
});
