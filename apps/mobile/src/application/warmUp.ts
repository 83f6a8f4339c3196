import { Attachment } from '@emberseal/domain/media/model';
import { Id } from '@emberseal/domain/schema/primitives';
import { fits } from '@emberseal/domain/schema/validator';

import { nextSlice } from '../db/slices';

const FIRST_CHECKS = [() => fits(Id, ''), () => fits(Attachment, {})];

/** A library's first use is slow. Each has its turn while the first screen is read, not in a tap. */
export async function warmUp(libraries: readonly (() => unknown)[]): Promise<void> {
  for (const firstUse of [...libraries, ...FIRST_CHECKS]) {
    await nextSlice();
    firstUse();
  }
}
