import { inOrder } from '@emberseal/domain/sites/buildings';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCan, useCommands } from '../../application/commands';
import { useRows, type SiteSummary } from '../../application/rows';
import { Button, type Action } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { ReadyOffline } from '../../components/media/ReadyOffline';
import { Row } from '../../components/Row';
import { SiteStanding } from '../../components/sites/SiteStanding';
import { space } from '../../theme/scale';
import { BuildingSection } from './BuildingSection';
import { BuildingSheet } from './BuildingSheet';

export function PlansTab({ summary }: Readonly<{ summary: SiteSummary }>) {
  const siteId = summary.site.id;
  const { run, newId } = useCommands();
  const stored = useRows(siteId, 'buildings');
  const buildings = inOrder(stored ?? []);
  const [adding, setAdding] = useState(false);
  const add: Action | false = useCan('building.add', siteId) && {
    label: 'Add building',
    icon: 'plus',
    onPress: () => setAdding(true),
  };
  const order = (buildings.at(-1)?.order ?? -1) + 1;

  return (
    <>
      <List
        data={buildings}
        keyExtractor={({ id }) => id}
        separator="section"
        header={
          <Card style={styles.standing}>
            <SiteStanding summary={summary} />
            <ReadyOffline siteId={siteId} />
          </Card>
        }
        renderItem={({ item }) => <BuildingSection {...{ siteId, buildings }} building={item} />}
        footer={
          add && buildings.length > 0 ? (
            <Row style={styles.add}>
              <Button variant="outlined" {...add} />
            </Row>
          ) : null
        }
        empty={
          stored ? (
            <EmptyState
              icon="office-building-outline"
              title="No buildings yet"
              message={
                add
                  ? 'Add a building, then upload a plan for each of its levels.'
                  : 'Buildings and their plans appear here once a manager adds them.'
              }
              action={add}
            />
          ) : (
            <Loading />
          )
        }
      />
      {adding && (
        <BuildingSheet
          onSave={(details) =>
            run('building.add', siteId, { buildingId: newId(), order, ...details })
          }
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  standing: { marginTop: space.small, marginBottom: space.large },
  add: { paddingTop: space.section },
});
