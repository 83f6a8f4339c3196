import { memo, useDeferredValue, type ComponentType } from 'react';

/** Is drawn for new props in slices, just after whatever is around it. So never for an answer. */
export function lagging<Props extends object>(Part: ComponentType<Props>) {
  const Unchanged = memo(Part) as ComponentType<Props>;
  return function Lagging(props: Props) {
    return <Unchanged {...useDeferredValue(props)} />;
  };
}
