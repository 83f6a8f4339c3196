import { useMemo } from 'react';

import type { Item } from '@emberseal/domain/items/model';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { figure } from '@emberseal/domain/text/counting';

import { Divider } from '../../components/Divider';
import { Figure } from '../../components/Figure';
import { KeyValue } from '../../components/KeyValue';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';

/** How much there is to inspect and of what kinds, so that an auditor knows what to bring. */
export function Workload({ items }: Readonly<{ items: readonly Item[] }>) {
  const { levels, troubled, kinds } = useMemo(
    () => ({
      levels: new Set(items.map(({ buildingId, level }) => `${buildingId}/${level}`)).size,
      troubled: items.filter(({ openIssueIds }) => openIssueIds.length > 0).length,
      kinds: [...groupBy(items, ({ current }) => current?.formName ?? 'Pinned defect')].sort(
        ([, some], [, others]) => others.length - some.length,
      ),
    }),
    [items],
  );
  return (
    <>
      <Row align="flex-start">
        <Figure value={items.length} label="to check" />
        <Figure value={levels} label={levels === 1 ? 'level' : 'levels'} />
        <Figure value={troubled} label="with open issues" tone={troubled > 0 ? 'bad' : undefined} />
      </Row>
      {kinds.length > 0 && (
        <Stack gap="small">
          <Divider />
          {kinds.map(([name, alike]) => (
            <KeyValue key={name} label={name} value={figure(alike.length)} />
          ))}
        </Stack>
      )}
    </>
  );
}
