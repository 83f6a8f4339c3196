import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import type { AndroidConfig } from 'expo/config-plugins';

const withoutCloudBackup = require('../withoutCloudBackup');

const run = (program: string, ...words: string[]) =>
  execFileSync(program, words, {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });

test('the phone builds ask only for what the app uses, say why, and keep out of backups', () => {
  const cli = require.resolve('expo/bin/cli');
  const config = JSON.parse(run('node', cli, 'config', '--type', 'introspect', '--json'));
  const { ios, android } = config._internal.modResults;
  const { manifest }: AndroidConfig.Manifest.AndroidManifest = android.manifest;

  const asked = manifest['uses-permission']?.filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked?.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application?.[0]?.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:supportsRtl': 'false',
  });
  for (const use of ['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd']) {
    expect(ios.infoPlist[`NS${use}UsageDescription`]).toMatch(/^Emberseal /);
  }
});

test('iOS marks the app’s folders as not for iCloud, once however often it is prebuilt', async () => {
  const template = join(require.resolve('expo/package.json'), '../template.tgz');
  const contents = run('tar', '-xzOf', template, 'package/ios/HelloWorld/AppDelegate.swift');
  const prebuild = withoutCloudBackup({}).mods.ios.appDelegate;

  const { modResults } = await prebuild(
    await prebuild({ modRequest: {}, modResults: { contents } }),
  );
  expect(modResults.contents.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
});
