import { StyleSheet, View } from 'react-native';

import { INK_NAMES, INKS, type Mark } from '@emberseal/domain/media/marks';

import { radius, space, touchTarget } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Tappable } from '../Tappable';

export type Brush = Readonly<{ tool: Mark['tool'] | 'move'; ink: Mark['ink'] }>;

export const TOOLS = [
  { tool: 'pen', icon: 'draw', label: 'Pen', hint: 'Drag to draw' },
  { tool: 'arrow', icon: 'arrow-top-right', label: 'Arrow', hint: 'Drag to point' },
  { tool: 'rectangle', icon: 'rectangle-outline', label: 'Rectangle', hint: 'Drag out a box' },
  { tool: 'text', icon: 'format-text', label: 'Text', hint: 'Tap to add words' },
  { tool: 'move', icon: 'cursor-move', label: 'Move', hint: 'Zoom in, then drag' },
] as const;

type Props = Readonly<{ brush: Brush; onChange: (brush: Brush) => void }>;

export function MarkupTools({ brush, onChange }: Props) {
  const { colours } = useTheme();
  const tray = [styles.tray, { backgroundColor: colours.surface }];
  return (
    <Row wrap>
      <Row role="radiogroup" aria-label="Colour" gap="none" justify="space-around" style={tray}>
        {INK_NAMES.map((ink) => (
          <Tappable
            key={ink}
            role="radio"
            aria-label={`Draw in ${ink}`}
            aria-checked={ink === brush.ink}
            onPress={() => onChange({ ...brush, ink })}
            style={styles.target}
          >
            <View
              style={[
                styles.ink,
                { backgroundColor: INKS[ink].colour, borderColor: colours.outline },
              ]}
            >
              {ink === brush.ink && (
                <Icon name="check-bold" size="medium" colour={INKS[ink].edge} />
              )}
            </View>
          </Tappable>
        ))}
      </Row>
      <Row role="group" aria-label="Tool" gap="none" justify="space-around" style={tray}>
        {TOOLS.map(({ tool, icon, label }) => (
          <IconButton
            key={tool}
            icon={icon}
            label={label}
            selected={tool === brush.tool}
            onPress={() => onChange({ ...brush, tool })}
          />
        ))}
      </Row>
    </Row>
  );
}

const disc = { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  tray: { flexGrow: 1, borderRadius: radius.pill },
  target: { ...disc, width: touchTarget, height: touchTarget },
  ink: { ...disc, width: space.page, height: space.page, borderWidth: 1 },
});
