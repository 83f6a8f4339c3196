import { seedOrganisation } from '../../../dev/seed/organisation';
import { seedSite } from '../../../dev/seed/site';
import { memoryBackend } from './memoryBackend';

export type MemorySite = Awaited<ReturnType<typeof memorySite>>;

/** An in-memory server holding an organisation with its starters, a site and a person of each role. */
export async function memorySite(backend = memoryBackend()) {
  return { backend, ...(await seedSite(await seedOrganisation(backend))) };
}
