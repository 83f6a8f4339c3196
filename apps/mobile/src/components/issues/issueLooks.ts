import { SEVERITIES, type Severity } from '@emberseal/domain/issues/model';
import type { Progress } from '@emberseal/domain/issues/progress';
import { SEVERITY_NAMES } from '@emberseal/domain/issues/wording';

import type { Tone } from '../../theme/palette';
import type { IconName } from '../Icon';
import { labelledOptions } from '../options';

type Look = Readonly<{ tone: Tone; icon: IconName }>;

export const SEVERITY_LOOKS: Record<Severity, Look> = {
  critical: { tone: 'bad', icon: 'alert-octagon' },
  high: { tone: 'bad', icon: 'chevron-double-up' },
  medium: { tone: 'waiting', icon: 'equal' },
  low: { tone: 'neutral', icon: 'chevron-double-down' },
};

export const PROGRESS_LOOKS: Record<Progress, Look> = {
  open: { tone: 'neutral', icon: 'circle-outline' },
  in_progress: { tone: 'waiting', icon: 'progress-wrench' },
  ready: { tone: 'accent', icon: 'flag-checkered' },
  closed: { tone: 'good', icon: 'check' },
};

export const SEVERITY_OPTIONS = labelledOptions(SEVERITIES, SEVERITY_NAMES);
