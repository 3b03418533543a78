import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { LANGUAGES, NAVIGATION_APPS, probeLinksOf } from '@wayload/core';
import { expect, test } from 'vitest';

const { stdout } = await promisify(execFile)(
  'npx',
  ['expo', 'config', '--type', 'introspect', '--json'],
  {
    cwd: new URL('../../apps/mobile', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const config = JSON.parse(stdout);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('both phone builds declare every scheme that the app probes for', () => {
  const probed = NAVIGATION_APPS.flatMap(probeLinksOf).map((link) => link.replace('://', ''));
  const queried = manifest.queries
    .flatMap(({ intent = [] }) => intent)
    .flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));

  expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(probed);
  expect(queried).toEqual(['https', ...probed]);
});

test('neither asks for background location or the microphone', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions).toContain('android.permission.ACCESS_FINE_LOCATION');
  expect(permissions.join()).not.toMatch(/BACKGROUND_LOCATION|FOREGROUND_SERVICE|RECORD_AUDIO/);
  expect(ios.infoPlist).toHaveProperty('NSLocationWhenInUseUsageDescription');
  expect(Object.keys(ios.infoPlist).join()).not.toMatch(
    /LocationAlways|Microphone|UIBackgroundModes/,
  );
});

test.each(LANGUAGES)('every iOS permission prompt has a text in %s', (language) => {
  const promptKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(Object.keys(config.locales[language].ios).sort()).toEqual(promptKeys.sort());
});
