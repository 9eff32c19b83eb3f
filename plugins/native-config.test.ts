import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { difference } from 'es-toolkit';
import { AndroidConfig } from 'expo/config-plugins';
import { globSync } from 'tinyglobby';

import { ROOT_DIRECTORY } from '../tools/paths';

const APPLICATION_ID = 'com.mathtutorialkids.app';
const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'assets/app-icons'];
const TIMEOUT_MS = 180_000;

jest.setTimeout(TIMEOUT_MS);

let projectDirectory: string;

function readProjectFile(relativePath: string) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readPlist(fileName: string) {
  return plist.parse(readProjectFile(`ios/MathTutorialKids/${fileName}`));
}

function getManifestPath(sourceSet: string) {
  return path.join(projectDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`);
}

async function readPermissions(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = { declared: [] as string[], removed: [] as string[] };
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    const group = attributes['tools:node'] === 'remove' ? 'removed' : 'declared';
    permissions[group].push(attributes['android:name']);
  }
  return permissions;
}

function readApiCategories(privacyManifestPath: string): string[] {
  const { NSPrivacyAccessedAPITypes } = plist.parse(fs.readFileSync(privacyManifestPath, 'utf8'));
  return NSPrivacyAccessedAPITypes.map((entry: Record<string, string>) => entry.NSPrivacyAccessedAPIType);
}

function findLibraryFiles(pattern: string) {
  return globSync(`node_modules/**/${pattern}`, { cwd: ROOT_DIRECTORY, absolute: true });
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
    timeout: TIMEOUT_MS,
  });
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('generated Android project', () => {
  it('sets the application id', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(`applicationId '${APPLICATION_ID}'`);
  });

  it('removes every permission of the main manifest from a release build', async () => {
    const { declared } = await readPermissions(getManifestPath('main'));
    const { removed } = await readPermissions(getManifestPath('release'));

    expect(difference(declared, removed)).toEqual([]);
  });

  it('removes every permission of the library manifests from a release build', async () => {
    const manifestPaths = findLibraryFiles('src/main/AndroidManifest.xml');
    const libraryPermissions = await Promise.all(manifestPaths.map(readPermissions));
    const declared = libraryPermissions.flatMap((permissions) => permissions.declared);
    const { removed } = await readPermissions(getManifestPath('release'));

    expect(declared).not.toEqual([]);
    expect(difference(declared, removed)).toEqual([]);
  });

  // Gradle downloads androidx.media3, so its manifest is not under node_modules.
  it.each(['android.permission.ACCESS_NETWORK_STATE', 'android.permission.WAKE_LOCK'])(
    'removes %s of androidx.media3 from a release build',
    async (permission) => {
      const { removed } = await readPermissions(getManifestPath('release'));

      expect(removed).toContain(permission);
    },
  );

  it('keeps INTERNET in the main manifest for debug builds', async () => {
    const { declared } = await readPermissions(getManifestPath('main'));

    expect(declared).toContain('android.permission.INTERNET');
  });

  it('disables backup', () => {
    expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:allowBackup="false"',
    );
  });

  it.each(['background', 'foreground', 'monochrome'])('has an adaptive icon with a %s layer', (layer) => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      `<${layer} `,
    );
  });

  it.each([
    { name: 'iconBackground', color: '#5B4BE0' },
    { name: 'splashscreen_background', color: '#FFF9EF' },
  ])('sets the color resource $name to $color', ({ name, color }) => {
    expect(readProjectFile('android/app/src/main/res/values/colors.xml')).toContain(
      `<color name="${name}">${color}</color>`,
    );
  });
});

describe('generated iOS project', () => {
  it.each([
    { setting: 'PRODUCT_BUNDLE_IDENTIFIER', value: APPLICATION_ID },
    { setting: 'TARGETED_DEVICE_FAMILY', value: '1,2' }, // iPhone and iPad
  ])('sets $setting to $value', ({ setting, value }) => {
    expect(readProjectFile('ios/MathTutorialKids.xcodeproj/project.pbxproj')).toContain(
      `${setting} = "${value}"`,
    );
  });

  it('has no usage description', () => {
    const keys = Object.keys(readPlist('Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('has no background mode', () => {
    expect(readPlist('Info.plist')).not.toHaveProperty('UIBackgroundModes');
  });

  it('declares no data collection and no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it('declares every required-reason API category of the libraries', () => {
    const libraryCategories = findLibraryFiles('PrivacyInfo.xcprivacy').flatMap(readApiCategories);
    const appCategories = readApiCategories(
      path.join(projectDirectory, 'ios/MathTutorialKids/PrivacyInfo.xcprivacy'),
    );

    expect(new Set(appCategories)).toEqual(new Set(libraryCategories));
  });
});
