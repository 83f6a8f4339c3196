import { dateTimeText } from '@emberseal/domain/calendar/dates';
import { designChanges } from '@emberseal/domain/forms/design/changes';
import { designOf } from '@emberseal/domain/forms/design/file';
import type { Template } from '@emberseal/domain/forms/model';

import { useVersion } from '../../application/builder/forms';
import type { Drafting } from '../../application/builder/useDrafting';
import { Badge } from '../../components/Badge';
import { ChangeList } from '../../components/builder/ChangeList';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { notify } from '../../components/notices';
import { Sheet } from '../../components/Sheet';
import { SomeOf } from '../../components/SomeOf';
import { Text } from '../../components/Text';

type Props = Readonly<{ drafting: Drafting<'form'>; onClose: () => void }>;

export function VersionsSheet({ drafting: { id, published, edit }, onClose }: Props) {
  const newest = published?.basedOn ?? 0;

  function restore(template: Template) {
    edit(() => designOf(template));
    onClose();
    notify(`The builder now shows version ${template.version}. Undo takes this back`);
  }

  return (
    <Sheet
      title="Versions"
      subtitle="A published version never changes."
      gap="medium"
      onClose={onClose}
    >
      <SomeOf list={Array.from({ length: newest }, (_, age) => newest - age)}>
        {(version) => (
          <VersionCard
            key={version}
            formId={id}
            version={version}
            newest={version === newest}
            onRestore={restore}
          />
        )}
      </SomeOf>
    </Sheet>
  );
}

type CardProps = Readonly<{
  formId: string;
  version: number;
  newest: boolean;
  onRestore: (template: Template) => void;
}>;

function VersionCard({ formId, version, newest, onRestore }: CardProps) {
  const template = useVersion(formId, version);
  const before = useVersion(formId, version - 1);
  return (
    <Card
      title={`Version ${version}`}
      gap="small"
      trailing={newest && <Badge tone="accent" label="Newest" />}
    >
      {template && (
        <>
          <Text variant="small" tone="muted">
            {`${template.by.name} · ${dateTimeText(template.at)}`}
          </Text>
          {before && <ChangeList changes={designChanges(before, template)} />}
          <Button
            variant="outlined"
            label={`Start from version ${version}`}
            onPress={() => onRestore(template)}
          />
        </>
      )}
    </Card>
  );
}
