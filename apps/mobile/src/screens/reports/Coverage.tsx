import type { ReactNode } from 'react';

import { counted } from '@emberseal/domain/text/counting';
import { leftOutText } from '@emberseal/reports/selection/describe';
import type { Selection } from '@emberseal/reports/selection/select';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../theme/useIsWide';
import { KINDS, type KindName } from './kinds';
import { PageSketch } from './PageSketch';

type Props = Readonly<{ kind: KindName; title: string; detail: string; children?: ReactNode }>;

/** What the report will hold, before it is made. */
export function Coverage({ kind, title, detail, children }: Props) {
  const cramped = useIsCramped();
  return (
    <Card>
      <Row gap="large">
        {!cramped && <PageSketch kind={kind} />}
        <Stack grow gap="tiny" aria-live="polite">
          <Text variant="title">{title}</Text>
          <Text variant="small">{detail}</Text>
          <Text variant="small" tone="muted">
            {KINDS[kind].purpose}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

export function coverageOf(selection: Selection | undefined) {
  if (!selection) return { title: 'Counting items', detail: 'This needs no signal.' };
  const { items, filters, defectsElsewhere } = selection;
  const leftOut = leftOutText(selection);
  const count = items.length ? counted(items.length, 'item') : 'No items to report';
  const defects = counted(defectsElsewhere.length, 'item');
  const sentences = [
    leftOut ? `Left out: ${leftOut}.` : 'Nothing is left out.',
    defectsElsewhere.length > 0 && `Open defects outside these filters: ${defects}.`,
  ];
  return {
    title: (filters.itemId && items[0]?.number) || count,
    detail: sentences.filter(Boolean).join(' '),
  };
}
