import { existsSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

import { inRoot } from '../../../scripts/root';

const FOLDER = inRoot(process.env.REAL_FILES || '../shared/files');

/** The path of a file that others made. Where their folder is absent, the test is skipped. */
export function realFile(name: string): string {
  test.skip(!existsSync(FOLDER), 'The folder that REAL_FILES names is absent.');
  return path.join(FOLDER, name);
}
