import type { Site } from '@emberseal/domain/sites/model';

import { compareText } from '@emberseal/domain/text/compareText';

import { ChoiceSheet } from '../../components/ChoiceSheet';

type Props = Readonly<{
  sites: readonly Site[];
  onPick: (siteId: string) => void;
  onClose: () => void;
}>;

export function SiteChooser({ sites, ...sheet }: Props) {
  const options = sites
    .map(({ id, name, reference }) => ({ value: id, label: name, description: reference }))
    .sort((a, b) => compareText(a.label, b.label));
  return <ChoiceSheet title="Which site?" options={options} selected={[]} {...sheet} />;
}
