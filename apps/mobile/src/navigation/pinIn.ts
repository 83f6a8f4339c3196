import type { Pin } from '@emberseal/domain/plans/model';

/** A route carries a pin as three optional params. */
export function pinIn({ planId, x, y }: Partial<Pin>): Pin | null {
  return planId && x !== undefined && y !== undefined ? { planId, x, y } : null;
}
