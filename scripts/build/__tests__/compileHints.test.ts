import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addCompileHints } from '../compileHints';

test('the screens get the hint, their source map follows, and a Worker is left alone', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'emberseal-'));
  const inScripts = (name: string) => path.join(directory, '_expo/static/js/web', name);
  const files = {
    'laterScreens-1.js': 'draw()',
    'laterScreens-1.js.map': '{"mappings":"AAAA"}',
    'heic-1.js': 'decode()',
  };
  await mkdir(inScripts(''), { recursive: true });
  for (const [name, text] of Object.entries(files)) await writeFile(inScripts(name), text);

  await addCompileHints(directory);
  const reading = Object.keys(files).map((name) => readFile(inScripts(name), 'utf8'));
  expect(await Promise.all(reading).finally(() => rm(directory, { recursive: true }))).toEqual([
    '//# allFunctionsCalledOnLoad\ndraw()',
    '{"mappings":";AAAA"}',
    'decode()',
  ]);
});
