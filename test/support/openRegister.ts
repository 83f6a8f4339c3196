import { readableBytes } from '@emberseal/domain/media/contentHash';
import { Register } from '@emberseal/reports/register/Register';

export const openRegister = (content: string | Uint8Array) =>
  Register.open('Old register.csv', readableBytes(Buffer.from(content)));
