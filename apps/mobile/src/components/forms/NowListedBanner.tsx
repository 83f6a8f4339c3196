import { systemName, type TestedSystem } from '@emberseal/domain/systems/model';

import { Banner } from '../Banner';

type Props = Readonly<{ system: TestedSystem; onUse?: () => unknown }>;

export function NowListedBanner({ system, onUse }: Props) {
  return (
    <Banner
      tone="waiting"
      message={`Typed in, so not checked. The library now has ${systemName(system)}.`}
      action={onUse && { label: 'Use it', onPress: onUse }}
    />
  );
}
