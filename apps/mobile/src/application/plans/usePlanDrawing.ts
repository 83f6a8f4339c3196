import { useRow } from '../rows';

/** A plan with the revision named, or the one in use. Each is undefined while it loads. */
export function usePlanDrawing(siteId: string, planId: string, drawingId?: string) {
  const plan = useRow(siteId, 'plans', planId);
  const drawing = useRow(siteId, 'drawings', drawingId ?? plan?.drawingIds.at(-1));
  return { plan, drawing: plan === undefined ? undefined : drawing };
}
