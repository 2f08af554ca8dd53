import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, test } from 'vitest';

import { ROOT_DIRECTORY } from '../../dev/server/dev-config';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the config plugins and returns the native settings that a build would get. */
async function introspectConfig(project: string, mapKeys = { android: '', ios: '' }) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(ROOT_DIRECTORY, project),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        GOOGLE_MAPS_ANDROID_KEY: mapKeys.android,
        GOOGLE_MAPS_IOS_KEY: mapKeys.ios,
      },
    },
  );
  const { icon, extra, _internal } = JSON.parse(stdout);
  const { manifest } = _internal.modResults.android.manifest;
  return {
    icon,
    extra,
    infoPlist: _internal.modResults.ios.infoPlist,
    androidMetadata: manifest.application[0]['meta-data'].map((element) => element.$),
    androidPermissions: manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name'].replace('android.permission.', '')),
  };
}

describe('the release build without map keys', () => {
  let config;
  beforeAll(async () => {
    config = await introspectConfig('frontend');
  });

  test('has the iOS background location mode', () => {
    expect(config.infoPlist.UIBackgroundModes).toContain('location');
  });

  test.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
  ])('has the Android permission %s', (permission) => {
    expect(config.androidPermissions).toContain(permission);
  });

  test.each([
    ['NSLocationWhenInUseUsageDescription', 'GPS shift'],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', 'screen locked'],
    ['NSLocationAlwaysUsageDescription', 'screen locked'],
    ['NSCameraUsageDescription', 'scan receipts'],
    ['NSPhotoLibraryUsageDescription', 'photos you choose'],
  ])('explains %s', (key, expectedText) => {
    expect(config.infoPlist[key]).toContain(expectedText);
  });

  test('requests no microphone', () => {
    expect(config.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
    expect(config.androidPermissions).not.toContain('RECORD_AUDIO');
  });

  test('tells the app not to render the map', () => {
    expect(config.extra.hasMapKey).toEqual({ android: false, ios: false });
  });
});

describe('the development build with map keys', () => {
  let config;
  beforeAll(async () => {
    config = await introspectConfig('dev/phone', { android: 'android-key', ios: 'ios-key' });
  });

  test('gives each platform its own key', () => {
    expect(config.infoPlist.GMSApiKey).toBe('ios-key');
    expect(config.androidMetadata).toContainEqual({
      'android:name': 'com.google.android.geo.API_KEY',
      'android:value': 'android-key',
    });
  });

  test('tells the app to render the map', () => {
    expect(config.extra.hasMapKey).toEqual({ android: true, ios: true });
  });

  test('keeps background location', () => {
    expect(config.androidPermissions).toContain('ACCESS_BACKGROUND_LOCATION');
  });

  test("resolves the app's assets", () => {
    expect(existsSync(join(ROOT_DIRECTORY, 'dev/phone', config.icon))).toBe(true);
  });
});
