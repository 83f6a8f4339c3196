import type { Site } from '@emberseal/domain/sites/model';
import { ScrollView } from 'react-native';

import { useCan, useCommands } from '../../application/commands';
import { documentRequests } from '../../application/sites/documents';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { Text } from '../../components/Text';
import { space } from '../../theme/scale';
import { useGutter } from '../../theme/useIsWide';

export function DocumentsTab({ site }: Readonly<{ site: Site }>) {
  const { id: scope, documents } = site;
  const { runAll } = useCommands();
  const gutter = useGutter();
  const mayAdd = useCan('site.addDocument', scope);
  const mayRemove = useCan('site.removeDocument', scope);

  return (
    <ScrollView contentContainerStyle={{ padding: gutter, paddingTop: space.small }}>
      {mayAdd || documents.length > 0 ? (
        <Card title="Reference documents">
          <Text variant="small" tone="muted">
            The fire strategy, specifications and anything else that people need to read on site.
          </Text>
          <AttachmentsField
            scope={scope}
            kind="document"
            label="Reference documents"
            value={documents}
            onChange={mayAdd ? (next) => runAll(documentRequests(site, next)) : undefined}
            removable={mayRemove}
          />
        </Card>
      ) : (
        <EmptyState
          icon="file-document-outline"
          title="No documents yet"
          message="Reference documents, such as the fire strategy, appear here once they are added."
        />
      )}
    </ScrollView>
  );
}
