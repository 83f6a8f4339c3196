import type { Preview } from '@emberseal/reports/register/mapping/preview';
import type { Register } from '@emberseal/reports/register/Register';

import { shareFile } from '../../media/files/shareFile';
import { pacing } from '../reports/pacing';

export const shareRowsToMend = async (register: Register, preview: Preview) =>
  shareFile(await register.rowsToMend(preview, pacing()));
