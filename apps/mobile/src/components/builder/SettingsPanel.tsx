import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Unhurried } from '../Unhurried';
import { Column } from './Column';
import { ColumnHeading } from './ColumnHeading';

/** From here there is room for the sidebar and three columns. */
const DOCKED_WIDTH = 1280;

type Props = Readonly<{
  title: string;
  tools: ReactNode;
  onMove: (by: 1 | -1) => void;
  onClose: () => void;
  children: ReactNode;
}>;

/** The settings of the part being edited: a column where there is room, and otherwise a sheet. */
export function SettingsPanel({ title, tools, onMove, onClose, children }: Props) {
  const { colours } = useTheme();
  const docked = useWindowDimensions().width >= DOCKED_WIDTH;
  const footer = (
    <Row wrap justify="space-between">
      <Row gap="none">
        <IconButton icon="arrow-up" label="Move up" onPress={() => onMove(-1)} />
        <IconButton icon="arrow-down" label="Move down" onPress={() => onMove(1)} />
        {tools}
      </Row>
      <Button variant={docked ? 'outlined' : 'filled'} label="Done" onPress={onClose} />
    </Row>
  );
  if (!docked) {
    return (
      <Sheet {...{ title, footer, onClose }} gap="medium">
        {children}
      </Sheet>
    );
  }
  return (
    <View role="region" aria-label={title} style={[styles.panel, { borderColor: colours.divider }]}>
      <ColumnHeading title={title} />
      <Column>
        <Unhurried>{children}</Unhurried>
      </Column>
      <Divider />
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderLeftWidth: 1 },
  footer: { padding: space.medium },
});
