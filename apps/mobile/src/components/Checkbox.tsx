import { StyleSheet } from 'react-native';

import { radius, touchTarget } from '../theme/scale';
import { Icon } from './Icon';
import { optionGlyphs, OptionRow } from './OptionRow';
import { Tappable } from './Tappable';

type Props = Readonly<{
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  /** Only the box, for selecting a row that already shows its name. */
  bare?: boolean;
}>;

export function Checkbox({ bare, onChange, ...option }: Props) {
  const { label, checked } = option;
  const toggle = () => onChange(!checked);
  if (!bare) return <OptionRow role="checkbox" {...option} onPress={toggle} />;
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggle}
      style={styles.box}
    >
      <Icon name={optionGlyphs.checkbox[checked ? 'on' : 'off']} tone="accent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
