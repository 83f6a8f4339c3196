import type { Access } from '@emberseal/domain/access/model';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '../components/Logo';
import { Row } from '../components/Row';
import { useSyncLook } from '../components/SyncBadge';
import { Text } from '../components/Text';
import { space } from '../theme/scale';
import { useTheme } from '../theme/useTheme';
import { destinationGroups, DESTINATIONS, type Destination } from './destinations';
import { SECTIONS } from './sections';
import { SidebarLink } from './SidebarLink';
import { useDestinationCounts } from './useDestinationCounts';

type Props = Readonly<{ person: Access; showing: string; onOpen: (name: Destination) => void }>;

export const Sidebar = memo(function Sidebar({ person, showing, onOpen }: Props) {
  const { colours } = useTheme();
  const { top, bottom, left } = useSafeAreaInsets();
  const counts = useDestinationCounts();
  const sync = useSyncLook();
  const section = showing in DESTINATIONS ? showing : (SECTIONS[showing] ?? 'Portfolio');
  const link = (name: Destination) => ({
    ...DESTINATIONS[name],
    count: counts[name],
    selected: name === section,
    name,
    onOpen,
  });
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={{
        backgroundColor: colours.surface,
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      <ScrollView style={styles.sidebar} contentContainerStyle={styles.content}>
        <Row gap="medium" style={styles.brand}>
          <Logo />
          <Text variant="title">Emberseal</Text>
        </Row>
        {destinationGroups(person.role, () => true).map(({ title, names }, index) => (
          <View key={title}>
            {index > 0 && (
              <Text variant="label" tone="muted" style={styles.heading}>
                {title}
              </Text>
            )}
            {names.map((name) => (
              <SidebarLink key={name} {...link(name)} />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.sidebar, styles.content]}>
        <SidebarLink {...link('Sync')} text={sync.label} icon={sync.icon} />
        <SidebarLink {...link('Settings')} text={person.name} icon="account-circle-outline" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  sidebar: { width: 232 },
  content: { padding: space.medium },
  brand: { padding: space.small, paddingTop: space.medium, paddingBottom: space.large },
  heading: { padding: space.medium, paddingBottom: space.tiny },
});
