import { useDownloads } from '../../application/sync/downloads';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeading } from '../../components/SectionHeading';
import { SomeOf } from '../../components/SomeOf';
import { Stack } from '../../components/Stack';

export function Downloads() {
  const downloads = useDownloads();
  if (downloads.length === 0) return null;
  return (
    <Stack gap="tiny">
      <SectionHeading title="Downloads" />
      <SomeOf list={downloads}>
        {({ site, progress, usable }) => (
          <ListRow
            key={site.id}
            leading={<IconDisc icon="cloud-download-outline" />}
            title={site.name}
            subtitle={usable ? 'Ready to use. History still to come.' : 'Records still to come'}
          >
            <ProgressBar
              label={`Download of ${site.name}`}
              segments={[{ value: progress, tone: 'accent' }]}
              total={1}
            />
          </ListRow>
        )}
      </SomeOf>
    </Stack>
  );
}
