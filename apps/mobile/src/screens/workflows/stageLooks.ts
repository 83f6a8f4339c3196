import type { Stage } from '@emberseal/domain/workflows/model';

import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/palette';

type StageLook = Readonly<{ icon: IconName; tone: Tone; meaning: string }>;

export const stageName = ({ label }: Stage) => label.trim() || 'Untitled stage';

export function stageLook({ final, retired }: Stage, first: boolean): StageLook {
  if (retired) return { icon: 'archive-outline', tone: 'neutral', meaning: 'Retired' };
  if (final === 'accepted')
    return { icon: 'lock-check-outline', tone: 'good', meaning: 'Final: accepted' };
  if (final === 'void') return { icon: 'cancel', tone: 'neutral', meaning: 'Final: void' };
  if (first) return { icon: 'flag-outline', tone: 'accent', meaning: 'Records start here' };
  return { icon: 'clock-outline', tone: 'waiting', meaning: 'In progress' };
}
