import { bytesToHex } from '@noble/hashes/utils.js';

import { refuse } from '@emberseal/domain/commands/define';
import { chainBreak } from '@emberseal/domain/history/chain';
import { historyBreak } from '@emberseal/domain/history/verify';
import { MB } from '@emberseal/domain/limits';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { contentHash, readableBytes, type Hasher } from '@emberseal/domain/media/contentHash';
import { fits } from '@emberseal/domain/schema/validator';
import { present } from '@emberseal/domain/lists/present';

import { unsentIn } from '../selection/dossiers';
import {
  attachmentsOfItem,
  ITEM_DATA,
  MANIFEST,
  MANIFEST_HASH,
  manifestHashLine,
  PACK_FORMAT,
  PART_BYTES,
  SITE_DATA,
  type ItemData,
} from './format';
import { Manifest } from './Manifest';
import type { SiteData } from './siteEntries';

export interface PackedFile {
  path: string;
  bytes: number;
  read(): Promise<Uint8Array>;
}

export interface Findings {
  manifest: Manifest;
  manifestHash: string;
  /** Each names its file. A sound pack has none. */
  problems: string[];
  chains: number;
  /** Events that had not reached the server, and so have no hash to check. */
  unsynced: number;
}

type Listed = Manifest['files'][number];

const MOST_MANIFEST_BYTES = 64 * MB;

const textOf = (bytes?: Uint8Array) => new TextDecoder().decode(bytes);

function manifestIn(bytes: Uint8Array): Manifest {
  let value: unknown;
  try {
    value = JSON.parse(textOf(bytes));
  } catch {
    refuse(`${MANIFEST} has been changed, and can no longer be read.`);
  }
  if (Object(value).format > PACK_FORMAT) refuse('This pack was made by a newer Emberseal.');
  if (!fits(Manifest, value)) refuse(`${MANIFEST} has been changed, or is not a handover pack’s.`);
  return value;
}

async function hasChanged(listed: Listed, bytes: Uint8Array, sha256: Hasher): Promise<boolean> {
  const hashes: string[] = [];
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    hashes.push(bytesToHex(await sha256(bytes.subarray(start, start + PART_BYTES))));
  }
  if (hashes.join() !== listed.sha256.join()) return true;
  const { original } = listed;
  if (!original) return false;
  return original.hash !== (await contentHash(readableBytes(bytes), original.type, sha256));
}

function itemFaults(data: ItemData, originals: ReadonlySet<string | undefined>): string[] {
  const broken = historyBreak({ ...data, templates: new Map(), unsentIds: unsentIn(data.events) });
  const dropped = attachmentsOfItem(data, false).filter(
    ({ original }) => !originals.has(original.hash),
  );
  return present([
    broken && `the history of ${data.item.number} is broken. ${broken.message}`,
    ...dropped.map(({ name }) => `the file “${name}” of ${data.item.number} is missing.`),
  ]);
}

const subjectsIn = ({ site, issues, inspections }: SiteData) => [
  { name: 'the site', row: site },
  ...issues.map((row) => ({ name: `the issue “${row.values.title}”`, row })),
  ...inspections.map((row) => ({ name: `the inspection due ${row.dueDate}`, row })),
];

function siteFaults(data: SiteData): string[] {
  const chains = groupBy(data.events, ({ subjectId }) => subjectId);
  return subjectsIn(data).flatMap(({ name, row }) => {
    const events = chains.get(row.id) ?? [];
    const unsent = events.find(({ hash }) => !hash);
    const head = unsent ? { length: unsent.position - 1, hash: unsent.previous } : row.chain;
    const hashed = events.filter(({ hash }) => hash);
    const broken = chainBreak(hashed, head);
    return broken ? `the history of ${name} is broken. ${broken.message}` : [];
  });
}

/** This catches an alteration even where the manifest was rewritten to match it. */
function checkHistory(
  findings: Findings,
  path: string,
  bytes: Uint8Array,
  originals: ReadonlySet<string | undefined>,
): void {
  try {
    const data: ItemData & SiteData = JSON.parse(textOf(bytes));
    const faults = path === SITE_DATA ? siteFaults(data) : itemFaults(data, originals);
    findings.problems.push(...faults.map((fault) => `${path}: ${fault}`));
    findings.chains += path === SITE_DATA ? subjectsIn(data).length : 1;
    findings.unsynced += data.events.filter(({ hash }) => !hash).length;
  } catch {
    findings.problems.push(`${path} is not in the pack’s format.`);
  }
}

/** Checks one volume. What is no pack at all is refused with a sentence. */
export async function verifyPack(packed: readonly PackedFile[], sha256: Hasher): Promise<Findings> {
  const found = groupBy(packed, ({ path }) => path);
  const small = (path: string) => found.get(path)?.find(({ bytes }) => bytes < MOST_MANIFEST_BYTES);
  const listing = await small(MANIFEST)?.read();
  if (!listing) refuse(`${MANIFEST} is missing, so this is not a whole handover pack.`);
  const manifest = manifestIn(listing);
  const manifestHash = bytesToHex(await sha256(listing));
  const problems: string[] = [];
  const findings = { manifest, manifestHash, problems, chains: 0, unsynced: 0 };
  if (textOf(await small(MANIFEST_HASH)?.read()) !== manifestHashLine(manifestHash)) {
    problems.push(`${MANIFEST} does not match ${MANIFEST_HASH}: one has been changed or removed.`);
  }

  const { files, absent } = manifest;
  const originals = new Set([...files, ...absent].map(({ original }) => original?.hash));
  for (const listed of files) {
    const { path } = listed;
    const [file] = found.get(path) ?? [];
    const bytes = file?.bytes === listed.bytes ? await file.read().catch(() => null) : null;
    if (!bytes || (await hasChanged(listed, bytes, sha256))) {
      problems.push(`${path} ${file ? 'has been changed' : 'is missing'}.`);
    } else if (path === SITE_DATA || path.startsWith(ITEM_DATA)) {
      checkHistory(findings, path, bytes, originals);
    }
  }

  const expected = new Set([MANIFEST, MANIFEST_HASH, ...files.map(({ path }) => path)]);
  for (const [path, copies] of found) {
    if (copies.length > 1 || !expected.has(path)) problems.push(`${path} has been added.`);
  }
  for (const { path } of absent) {
    problems.push(`${path} is missing: it was not on the device that made the pack.`);
  }
  return findings;
}
