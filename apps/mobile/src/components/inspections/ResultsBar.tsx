import { VERDICTS, type Counts } from '@emberseal/domain/inspections/model';
import { progressText, totalsOf } from '@emberseal/domain/inspections/wording';

import { ProgressBar } from '../ProgressBar';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { RESULT_LOOKS } from './resultLooks';

type Props = Readonly<{ counts: Counts; caption?: string }>;

export function ResultsBar({ counts, caption = progressText(counts) }: Props) {
  return (
    <Stack gap="small">
      <ProgressBar
        label="Items checked"
        total={totalsOf(counts).total}
        segments={VERDICTS.map((verdict) => ({
          value: counts[verdict],
          tone: RESULT_LOOKS[verdict].tone,
        }))}
      />
      <Text variant="small" tone="muted">
        {caption}
      </Text>
    </Stack>
  );
}
