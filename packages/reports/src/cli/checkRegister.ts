import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { refuse } from '@emberseal/domain/commands/define';
import { atOnce } from '@emberseal/domain/lists/steps';

import type { Way } from '../register/notation';
import { Register } from '../register/Register';
import { typedTable } from '../register/typedTable';
import { xlsxSheets } from '../register/xlsxSheets';

const USAGE =
  'Use: npm run check-register -- FILE [--sheet NAME] [--dates day-first|month-first] [--decimal point|comma]';

const OPTIONS = {
  sheet: { type: 'string', multiple: true },
  dates: { type: 'string' },
  decimal: { type: 'string' },
} as const;

const oneOf = (given: string | undefined, ways: readonly Way[]) =>
  given === undefined ? undefined : (ways.find((way) => way === given) ?? refuse(USAGE));

async function open(name: string) {
  const file = path.resolve(process.env.INIT_CWD ?? '', name);
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) refuse(`There is no file at ${file}.`);
  const readers = { pace: async () => {}, workbook: xlsxSheets };
  return Register.open(name, { size: found.size, read: () => readFile(file) }, readers);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [name, ...extra] = positionals;
  if (!name || extra.length) refuse(USAGE);
  const dates = oneOf(values.dates, ['day-first', 'month-first']);
  const decimal = oneOf(values.decimal, ['point', 'comma']);

  const register = await open(name);
  const sheetNames = values.sheet;
  const missing = sheetNames?.find((wanted) => !register.sheets.some((one) => one.name === wanted));
  if (missing !== undefined) refuse(`This file has no sheet “${missing}” with rows in it.`);
  const { table } = sheetNames
    ? atOnce(register.with({ ...register.extent, sheetNames }))
    : register;
  console.log(JSON.stringify(typedTable(table, { dates, decimal })));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
