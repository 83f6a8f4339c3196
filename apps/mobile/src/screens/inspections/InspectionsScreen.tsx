import { figure } from '@emberseal/domain/text/counting';
import { dotted } from '@emberseal/domain/text/dotted';

import { useManagedSites } from '../../application/inspections/agenda';
import { useInspectionWork } from '../../application/inspections/myWork';
import { lagging } from '../../components/lagging';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { Agenda } from './Agenda';
import { InspectionDetail } from './InspectionDetail';

export const InspectionsScreen = lagging(function InspectionsScreen({
  route,
  navigation,
}: ScreenProps<'Inspections'>) {
  const { siteId, inspectionId } = route.params ?? {};
  const go = useGo();
  const { due, overdue } = useInspectionWork();
  const schedules = useManagedSites().length > 0;
  return (
    <SplitView
      list={
        <Screen
          large
          title="Inspections"
          subtitle={dotted(
            due > 0 && `${figure(due)} due for your teams`,
            overdue > 0 && `${figure(overdue)} overdue`,
          )}
          scroll={false}

          mainAction={
            schedules && {
              label: 'New inspection',
              icon: 'plus',
              onPress: () => go.to('ScheduleInspection'),
            }
          }
        >
          <Agenda
            openId={inspectionId}
            onOpen={(entry) =>
              navigation.setParams({ siteId: entry.siteId, inspectionId: entry.id })
            }
          />
        </Screen>
      }
      detail={
        siteId &&
        inspectionId && (
          <InspectionDetail key={inspectionId} siteId={siteId} inspectionId={inspectionId} />
        )
      }
    />
  );
});
