import { readableBytes } from '@emberseal/domain/media/contentHash';
import type { Pace } from '@emberseal/reports/paced';
import { Register } from '@emberseal/reports/register/Register';
import { xlsxSheets } from '@emberseal/reports/register/xlsxSheets';

export const openRegister = (content: string | Uint8Array, pace: Pace = async () => {}) =>
  Register.open('Old register.csv', readableBytes(Buffer.from(content)), {
    pace,
    workbook: xlsxSheets,
  });
