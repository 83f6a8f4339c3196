import { systemName, type TestedSystem } from '@emberseal/domain/systems/model';

import { Banner } from '../Banner';

type Props = Readonly<{ system: TestedSystem; onUse?: () => unknown }>;

export function NowListedBanner({ system, onUse }: Props) {
  return (
    <Banner
      tone="waiting"
      message={`The library now has ${systemName(system)}.${onUse ? '' : ' This record was not checked against it.'}`}
      action={onUse && { label: 'Use it', onPress: onUse }}
    />
  );
}
