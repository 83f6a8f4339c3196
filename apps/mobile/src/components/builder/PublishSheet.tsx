import { useIsOffline } from '../../application/syncState';
import { useGo } from '../../navigation/useGo';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { notify } from '../notices';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ChangeList } from './ChangeList';

type Props = Readonly<{
  name: string;
  version: number;
  changes: readonly string[];
  /** What publishing does to records. */
  effect: string;
  warning: string | false;
  onPublish: () => Promise<void>;
  onClose: () => void;
}>;

export function PublishSheet({
  name,
  version,
  changes,
  effect,
  warning,
  onPublish,
  onClose,
}: Props) {
  const go = useGo();
  const offline = useIsOffline();

  async function publish() {
    await onPublish();
    onClose();
    go.back();
    notify(offline ? `${name} will be published when you have signal` : `${name} published`);
  }

  return (
    <Sheet
      title={`Publish ${name}?`}
      onClose={onClose}
      footer={<Button label={`Publish version ${version}`} onPress={publish} />}
    >
      {warning && <Banner tone="waiting" message={warning} />}
      <Card title="What changes">
        <ChangeList changes={changes.length > 0 ? changes : ['Only the order or the spacing']} />
      </Card>
      <Text tone="muted">{effect}</Text>
    </Sheet>
  );
}
