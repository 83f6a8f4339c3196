import { counted } from '@emberseal/domain/text/counting';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useSitesByName } from '../../application/sites/siteLists';
import { Button, type Action } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../theme/scale';
import { useIsWide } from '../../theme/useIsWide';
import { MyWork } from './MyWork';
import { Overview } from './Overview';
import { SiteCard } from './SiteCard';

function useColumns(): number[] {
  const { width } = useWindowDimensions();
  if (width >= 1380) return [0, 1, 2];
  return width >= 720 ? [0, 1] : [0];
}

export function SiteList({ create }: Readonly<{ create: Action | false }>) {
  const { active, archived } = useSitesByName();
  const [wantsArchive, setWantsArchive] = useState(false);
  const inArchive = wantsArchive && archived.length > 0;
  const sites = inArchive ? archived : active;
  const wide = useIsWide();
  const columns = useColumns();
  const lineStarts = sites.filter((_, index) => index % columns.length === 0);

  return (
    <List
      data={lineStarts}
      extraData={sites}
      keyExtractor={({ site }) => site.id}
      separator="medium"
      header={
        <>
          <MyWork />
          {wide && <Overview sites={active} />}
          <Row style={styles.heading}>
            <Text grow variant="label" tone="muted" heading={2}>
              {counted(sites.length, 'site')}
            </Text>
            {archived.length > 0 && (
              <Chip
                label="Archived"
                selected={inArchive}
                onPress={() => setWantsArchive(!inArchive)}
              />
            )}
            {create && <Button variant="text" {...create} />}
          </Row>
        </>
      }
      renderItem={({ index }) => (
        <Row gap="medium" align="stretch">
          {columns.map((column) => {
            const summary = sites[index * columns.length + column];
            return (
              <Stack key={column} grow>
                {summary && <SiteCard summary={summary} />}
              </Stack>
            );
          })}
        </Row>
      )}
      empty={
        <EmptyState
          icon="archive-outline"
          tone="neutral"
          title="Every site is archived"
          message="Their records are all still there, under Archived."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { minHeight: space.page + space.small } });
