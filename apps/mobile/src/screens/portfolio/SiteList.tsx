import { counted } from '@emberseal/domain/text/counting';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSitesByName } from '../../application/sites/siteLists';
import { Button, type Action } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../theme/scale';
import { useIsWide } from '../../theme/useIsWide';
import { MyWork } from './MyWork';
import { Overview } from './Overview';
import { SiteCard } from './SiteCard';

export function SiteList({ create }: Readonly<{ create: Action | false }>) {
  const { active, archived } = useSitesByName();
  const [wantsArchive, setWantsArchive] = useState(false);
  const inArchive = wantsArchive && archived.length > 0;
  const sites = inArchive ? archived : active;
  const wide = useIsWide();

  return (
    <CardGrid
      data={sites}
      keyOf={({ site }) => site.id}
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
      empty={
        <EmptyState
          icon="archive-outline"
          tone="neutral"
          title="Every site is archived"
          message="Their records are all still there, under Archived."
        />
      }
    >
      {(summary) => <SiteCard summary={summary} />}
    </CardGrid>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: space.page + space.small } });
