import { memo, type ComponentType } from 'react';
import useLatestCallback from 'use-latest-callback';

/** A control that is drawn again only when it would look different, and not for a new `onPress`. */
export function steady<Props extends { onPress: () => unknown }>(Control: ComponentType<Props>) {
  const Unchanged: ComponentType<Props> = memo(Control) as ComponentType<Props>;
  return function Steady(props: Props) {
    return <Unchanged {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
