import { SHARED } from '@emberseal/domain/commands/collections';
import { everyFieldOf } from '@emberseal/domain/forms/fields';
import { counted } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { useRow } from '../../application/rows';
import { Badge } from '../../components/Badge';
import { DraftBadge } from '../../components/builder/DraftBadge';
import { LibraryCard, versionText } from '../../components/builder/LibraryCard';
import { Menu, type MenuActions } from '../../components/Menu';
import { UnsentBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { useGo } from '../../navigation/useGo';
import { partName } from './outline/lineWords';
import type { ListedForm } from './useForms';

type Props = Readonly<{ form: ListedForm; actions: MenuActions }>;

export function FormCard({ form: { id, name, design, published, draft }, actions }: Props) {
  const go = useGo();
  const workflow = useRow(SHARED, 'workflows', design.workflowId);
  return (
    <LibraryCard
      icon={design.check ? 'clipboard-check-outline' : 'form-select'}
      tone={published?.retired ? 'neutral' : 'accent'}
      title={name}
      subtitle={dotted(versionText(published), counted(everyFieldOf(design).length, 'field'))}
      control={<Menu title={name} label={`Actions for ${name}`} actions={actions} />}
      badges={
        <>
          {workflow && <Badge icon="sitemap-outline" label={workflow.name} />}
          {design.check && <Badge icon="repeat" label="Check form" />}
          {published?.retired && <Badge icon="archive-outline" label="Retired" />}
          {draft && <DraftBadge />}
          <UnsentBadge scope={SHARED} collection="forms" id={id} />
        </>
      }
      onPress={() => go.to('FormBuilder', { formId: id })}
    >
      <Text variant="small" tone="muted" numberOfLines={3}>
        {dotted(...design.sections.map(partName))}
      </Text>
    </LibraryCard>
  );
}
