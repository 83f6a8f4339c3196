import { inOrder } from '@emberseal/domain/sites/buildings';
import { CENSUS, type Building } from '@emberseal/domain/sites/model';
import { StyleSheet, View } from 'react-native';

import { useCan } from '../../application/commands';
import { useRow, useRows } from '../../application/rows';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { PlanMenu } from './PlanMenu';
import { PlanRow } from './PlanRow';

type Props = Readonly<{ siteId: string; building: Building }>;

export function BuildingPlans({ siteId, building }: Props) {
  const go = useGo();
  const wide = useIsWide();
  const mayManage = useCan('plan.add', siteId);
  const all = useRows(siteId, 'plans');
  const census = useRow(siteId, ...CENSUS);
  if (!all || census === undefined) return null;
  const plans = inOrder(all.filter(({ buildingId }) => buildingId === building.id));

  return (
    <Card rows>
      <View style={wide && styles.columns}>
        {plans.map((plan) => (
          <View key={plan.id} style={wide && styles.column}>
            <PlanRow
              large={wide}
              {...{ siteId, plan, census }}
              after={mayManage && <PlanMenu {...{ siteId, plan, plans, census }} />}
              onPress={() => go.to('Plan', { siteId, planId: plan.id })}
            />
          </View>
        ))}
      </View>
      {mayManage ? (
        <ListRow
          title="Upload plan"
          subtitle={plans.length ? undefined : 'Add a PDF or image of each level, to pin items on.'}
          icon="tray-arrow-up"
          tone="accent"
          chevron={false}
          onPress={() => go.to('UploadPlan', { siteId, buildingId: building.id })}
        />
      ) : (
        plans.length === 0 && (
          <ListRow
            title="No plans yet"
            subtitle="A manager uploads the drawings for this building."
            icon="floor-plan"
          />
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  column: { width: '48%' },
});
