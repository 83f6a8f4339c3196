import { useState } from 'react';

import { isItemId } from '@emberseal/domain/items/labels';
import type { Item } from '@emberseal/domain/items/model';
import { LIMITS } from '@emberseal/domain/limits';
import { byName } from '@emberseal/domain/text/compareText';

import { useCommands } from '../../../application/commands';
import { useItemsToDownload } from '../../../application/items/downloads';
import { useBindLabel } from '../../../application/items/labels';
import { useWorkSites } from '../../../application/items/myWork';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Choice } from '../../../components/Choice';
import { confirm } from '../../../components/dialogs';
import { EmptyState } from '../../../components/EmptyState';
import { notify } from '../../../components/notices';
import { namedOption } from '../../../components/options';
import { useGo } from '../../../navigation/useGo';
import { ItemChooser } from './ItemChooser';

type Props = Readonly<{ code: string; siteId?: string; inspectionId?: string }>;

export function UnknownLabel(props: Props) {
  const { code, siteId } = props;
  const downloading = useItemsToDownload(siteId);
  const obstacle =
    (downloading &&
      'Some items have not reached this device yet. If it is one of them, it will open when it arrives.') ||
    (isItemId(code) &&
      'Its item has been deleted, has not synced yet, or is on a site that your teams have no access to.') ||
    (code.length > LIMITS.nameCharacters &&
      `A label’s code can be at most ${LIMITS.nameCharacters} characters long.`);
  return (
    <>
      <Card>
        <EmptyState
          icon="qrcode-remove"
          tone="neutral"
          title="No item found"
          message={obstacle || `None of your items has the number or label “${code}”.`}
        />
      </Card>
      {!obstacle && <BlankLabel {...props} />}
    </>
  );
}

function BlankLabel({ code, siteId: here, inspectionId }: Props) {
  const go = useGo();
  const { newId } = useCommands();
  const bindLabel = useBindLabel();
  const sites = useWorkSites()
    .map(({ site }) => site)
    .filter(({ id, archived }) => (here ? id === here : !archived))
    .sort(byName);
  const [chosenId, setChosenId] = useState<string>();
  const [choosingItem, setChoosingItem] = useState(false);
  const siteId = sites.length === 1 ? sites[0]?.id : chosenId;
  if (sites.length === 0) return null;

  async function bind(onSite: string, { id: itemId, number, labelCode }: Item) {
    const question = {
      title: `Replace the sticker on ${number}?`,
      message: `“${labelCode}” will no longer open it.`,
      confirmLabel: 'Replace sticker',
    };
    if (labelCode && !(await confirm(question))) return;
    await bindLabel(onSite, itemId, code);
    notify(`Label bound to ${number}`);
  }

  return (
    <Card title="Is it a new label?">
      {sites.length > 1 && (
        <Choice
          label="Use it on"
          options={sites.map(namedOption)}
          value={chosenId}
          onChange={setChosenId}
        />
      )}
      {siteId !== undefined && (
        <ButtonRow>
          <Button
            variant="outlined"
            label="Bind to an item"
            onPress={() => setChoosingItem(true)}
          />
          <Button
            label="Start a record"
            onPress={() =>
              go.replace('NewRecord', { siteId, itemId: newId(), labelCode: code, inspectionId })
            }
          />
        </ButtonRow>
      )}
      {siteId !== undefined && choosingItem && (
        <ItemChooser
          siteId={siteId}
          onPick={(item) => bind(siteId, item)}
          onClose={() => setChoosingItem(false)}
        />
      )}
    </Card>
  );
}
