import type { Item } from '@emberseal/domain/items/model';

import { useCan, useCommands } from '../../application/commands';
import { useLabelUrl } from '../../application/items/labels';
import { useGo } from '../../navigation/useGo';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { KeyValue } from '../KeyValue';
import { notify } from '../notices';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { QrCode } from './QrCode';

type Props = Readonly<{ siteId: string; item: Item; onClose: () => void }>;

export function LabelSheet({ siteId, item: { id: itemId, number, labelCode }, onClose }: Props) {
  const go = useGo();
  const { run } = useCommands();
  const url = useLabelUrl(itemId);
  const mayBind = useCan('item.label', siteId);

  function bind() {
    onClose();
    go.to('Scan', { siteId, bindItemId: itemId });
  }

  function print() {
    onClose();
    go.to('Reports', { siteId, itemId, kind: 'labels' });
  }

  async function unbind() {
    await run('item.label', siteId, { itemId, labelCode: null });
    notify('Sticker unbound', { undo: () => run('item.label', siteId, { itemId, labelCode }) });
  }

  return (
    <Sheet
      title={`Label for ${number}`}
      onClose={onClose}
      footer={
        mayBind && (
          <ButtonRow>
            {labelCode !== null && <Button variant="outlined" label="Unbind" onPress={unbind} />}
            <Button
              label={labelCode ? 'Replace sticker' : 'Bind a sticker'}
              icon="qrcode-scan"
              onPress={bind}
            />
          </ButtonRow>
        )
      }
    >
      <QrCode text={url} label={`QR code for ${number}`} />
      <Text variant="small" tone="muted" align="center">
        Opens the item for anyone who may see this site.
      </Text>
      <Button variant="text" icon="printer-outline" label="Print label" onPress={print} />
      {labelCode !== null && (
        <Card>
          <KeyValue label="Sticker" value={labelCode} />
        </Card>
      )}
    </Sheet>
  );
}
