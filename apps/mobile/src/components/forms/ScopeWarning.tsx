import type { TestedSystem } from '@emberseal/domain/systems/model';
import { nowListed } from '@emberseal/domain/systems/nowListed';
import { libraryOf, warningsFor } from '@emberseal/domain/systems/warnings';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { NowListedBanner } from './NowListedBanner';
import type { Answers } from './useAnswers';

type Props = Readonly<{ answers: Answers; systems: readonly TestedSystem[] | undefined }>;

/** For a screen's footer: the tested system is often folded away when a size is typed. */
export function ScopeWarning({ answers: { form, values, change }, systems }: Props) {
  const [first, ...others] = systems ? warningsFor(form, values, libraryOf(systems)) : [];
  if (!first) return null;
  const listed = nowListed(form, values, systems ?? []);
  if (listed)
    return <NowListedBanner system={listed.system} onUse={() => change(() => listed.values)} />;
  return (
    <Row role="status">
      <Icon name="alert-outline" tone="waiting" size="medium" />
      <Text grow variant="small" tone="waiting" numberOfLines={2}>
        {others.length > 0 ? `${first} And ${others.length} more.` : first}
      </Text>
    </Row>
  );
}
