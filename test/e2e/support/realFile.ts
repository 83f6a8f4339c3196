import { existsSync } from 'node:fs';

import { test } from '@playwright/test';

import { inRealFiles } from '../../support/realFiles';

/** The path of a file that others made. Where their folder is absent, the test is skipped. */
export function realFile(name: string): string {
  test.skip(!existsSync(inRealFiles()), 'The folder that REAL_FILES names is absent.');
  return inRealFiles(name);
}
