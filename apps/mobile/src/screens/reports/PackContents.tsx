import type { Site } from '@emberseal/domain/sites/model';
import { counted } from '@emberseal/domain/text/counting';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useGo } from '../../navigation/useGo';

export function PackContents({ site }: Readonly<{ site: Site }>) {
  const go = useGo();
  const documents = site.documents.length;
  return (
    <Card rows title="In the pack">
      <ListRow
        icon="file-sign"
        title="Handover summary"
        subtitle="Open defects, maintenance advice and a receipt to sign"
      />
      <ListRow
        icon="file-document-multiple-outline"
        title="Every report"
        subtitle="Record sheets, plans, the register, issues and audits"
      />
      <ListRow
        icon="image-multiple-outline"
        title="The evidence"
        subtitle="Original photos and videos, tested systems and history"
      />
      <ListRow
        icon="paperclip"
        title={documents ? counted(documents, 'site document') : 'No site documents'}
        subtitle="Such as the fire strategy and the installer’s credentials"
        onPress={() => go.to('Site', { siteId: site.id, tab: 'documents' })}
      />
    </Card>
  );
}
