import { LIMITS } from '@emberseal/domain/limits';

import type { DraftKind } from '../../application/builder/drafts';
import { askText } from '../dialogs';

export const askName = (kind: DraftKind, initial?: string) =>
  askText({
    title: `New ${kind}`,
    label: 'Name',
    initial,
    maxLength: LIMITS.nameCharacters,
    missing: `Give the ${kind} a name.`,
    confirmLabel: 'Start building',
  });
