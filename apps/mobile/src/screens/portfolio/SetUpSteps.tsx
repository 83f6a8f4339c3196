import { StyleSheet } from 'react-native';

import { SHARED } from '@emberseal/domain/commands/collections';

import { useRows } from '../../application/rows';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { useGo } from '../../navigation/useGo';
import { contentWidth, space } from '../../theme/scale';

/** What else a new organisation's first admin has to do. */
export function SetUpSteps() {
  const go = useGo();
  const teams = useRows(SHARED, 'teams');
  const users = useRows(SHARED, 'users');
  const systems = useRows(SHARED, 'systems');
  const steps = [
    {
      icon: 'account-group-outline',
      title: 'Add your teams',
      subtitle: 'One for each crew, and one for each client',
      done: teams?.[0],
      onPress: () => go.to('People', { tab: 'teams' }),
    },
    {
      icon: 'account-plus-outline',
      title: 'Invite your people',
      subtitle: 'They see the sites of their teams',
      done: users?.[1],
      onPress: () => go.to('People', { tab: 'people' }),
    },
    {
      icon: 'book-check-outline',
      title: 'List your tested systems',
      subtitle: 'Each seal is checked against its own',
      done: systems?.[0],
      onPress: () => go.to('Systems'),
    },
  ] as const;
  return (
    <Card rows title="Set up your organisation" style={styles.card}>
      {steps.map(({ icon, done, ...step }) => (
        <ListRow
          key={icon}
          {...step}
          leading={<IconDisc icon={icon} />}
          trailing={done && <Badge tone="good" icon="check-bold" label="Done" />}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: contentWidth.dialog, marginTop: space.section },
});
