import { useMemo, useState } from 'react';

import { Button } from '../Button';
import { ChoiceSheet } from '../ChoiceSheet';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

type Props = Readonly<{ page: number; pages: number; onChange: (page: number) => void }>;

export function PageStepper({ page, pages, onChange }: Props) {
  const [choosing, setChoosing] = useState(false);
  const options = useMemo(
    () =>
      Array.from({ length: pages }, (_, index) => ({
        value: String(index + 1),
        label: `Page ${index + 1}`,
      })),
    [pages],
  );
  if (pages < 2) return null;
  return (
    <Row gap="none" justify="center">
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={page === 1}
        onPress={() => onChange(page - 1)}
      />
      <Button variant="text" label={`Page ${page} of ${pages}`} onPress={() => setChoosing(true)} />
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={page === pages}
        onPress={() => onChange(page + 1)}
      />
      {choosing && (
        <ChoiceSheet
          title="Go to page"
          options={options}
          selected={[String(page)]}
          onPick={(value) => onChange(Number(value))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}
