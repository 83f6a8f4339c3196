import { dotted } from '@emberseal/domain/text/dotted';
import type { Problem } from '@emberseal/reports/register/model';

import { SomeOf } from '../../components/SomeOf';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

function headline({ sheet, row, column, value }: Problem): string {
  return dotted(sheet, `Row ${row}`, column, value === undefined ? undefined : `“${value}”`);
}

export function ProblemList({ problems }: Readonly<{ problems: readonly Problem[] }>) {
  return (
    <SomeOf list={problems}>
      {(problem) => (
        <Stack key={headline(problem) + problem.message} gap="none">
          <Text variant="label" numberOfLines={2}>
            {headline(problem)}
          </Text>
          <Text variant="small" tone="muted">
            {problem.message}
          </Text>
        </Stack>
      )}
    </SomeOf>
  );
}
