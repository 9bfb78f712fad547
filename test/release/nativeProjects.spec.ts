/** Checks the files that `expo prebuild` generates for Xcode and Gradle. It needs neither tool. */
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from '../support/webApp';

const { AndroidConfig, XML } = configPlugins;

const API_URL = 'https://api.troyline.example';
const PROJECT_FILES = ['app.config.js', 'assets', 'metro.config.js', 'package.json', 'plugins'];

let projectDirectory;

const resolveProjectPath = (...segments) => path.join(projectDirectory, ...segments);

function runExpo(args, apiUrl) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
}

function runPrebuild(platform, apiUrl) {
  return runExpo(['prebuild', '--clean', '--no-install', '--platform', platform], apiUrl);
}

// Prebuild rewrites package.json, so it runs on a copy of the project.
test.beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'troyline-prebuild-'));
  for (const name of PROJECT_FILES) {
    await cp(path.join(ROOT_DIRECTORY, name), resolveProjectPath(name), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), resolveProjectPath('node_modules'));
});

test.afterAll(() => rm(projectDirectory, { recursive: true }));

test('bundling fails without EXPO_PUBLIC_API_URL', async () => {
  await expect(runExpo(['export'], undefined)).rejects.toThrow(
    "EXPO_PUBLIC_API_URL must be the server's https or http URL",
  );
});

for (const platform of ['ios', 'android']) {
  for (const apiUrl of [undefined, 'http://localhost:3000']) {
    test(`prebuild for ${platform} fails when EXPO_PUBLIC_API_URL is ${apiUrl}`, async () => {
      await expect(runPrebuild(platform, apiUrl)).rejects.toThrow(
        "EXPO_PUBLIC_API_URL must be the server's https URL",
      );
    });
  }
}

test.describe('the iOS project', () => {
  const readIosFile = (name) => readFile(resolveProjectPath('ios/Troyline', name), 'utf8');
  const readPlist = async (name) => plist.parse(await readIosFile(name));

  test.beforeAll(() => runPrebuild('ios', API_URL));

  test('has the version of package.json', async () => {
    const { version } = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'package.json')));
    expect(await readPlist('Info.plist')).toHaveProperty('CFBundleShortVersionString', version);
  });

  test('adopts the scene life cycle', async () => {
    expect(await readPlist('Info.plist')).toHaveProperty('UIApplicationSceneManifest');
    expect(await readIosFile('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('has its own purpose string for each protected API that it links, and no other', async () => {
    const purposeStrings = Object.entries(await readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(purposeStrings)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Troyline does not/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Troyline uses/),
      NSMotionUsageDescription: expect.stringMatching(/^Troyline does not/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Troyline uses/),
    });
  });

  test("is associated with the server's host", async () => {
    expect(await readPlist('Troyline.entitlements')).toEqual({
      'com.apple.developer.associated-domains': ['applinks:api.troyline.example'],
    });
  });
});

test.describe('the Android project', () => {
  const resolveMainPath = (name) => resolveProjectPath('android/app/src/main', name);
  let manifest, application;

  test.beforeAll(async () => {
    await runPrebuild('android', API_URL);
    const manifestPath = resolveMainPath('AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
    [application] = manifest.application;
  });

  /** Gradle merges the manifest of each native dependency into the app's. */
  async function readLibraryPermissions() {
    const { dependencies } = JSON.parse(await readFile(resolveProjectPath('package.json')));
    const libraries = await Promise.all(
      Object.keys(dependencies).map((name) =>
        XML.readXMLAsync({
          path: resolveProjectPath('node_modules', name, 'android/src/main/AndroidManifest.xml'),
          fallback: '<manifest />',
        }),
      ),
    );
    return libraries.flatMap((library) => library.manifest['uses-permission'] ?? []);
  }

  test('keeps only the network and location permissions', async () => {
    const getName = (permission) => permission.$['android:name'];
    const permissions = [...manifest['uses-permission'], ...(await readLibraryPermissions())];
    const removedNames = permissions.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    const keptNames = permissions.map(getName).filter((name) => !removedNames.includes(name));

    expect([...new Set(keptNames)].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
    ]);
  });

  test('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test("excludes AsyncStorage's database from device transfer", async () => {
    const resourceName = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = await XML.readXMLAsync({ path: resolveMainPath(`res/${resourceName}.xml`) });
    const [deviceTransfer] = rules['data-extraction-rules']['device-transfer'];
    expect(deviceTransfer.exclude).toContainEqual({ $: { domain: 'database', path: '.' } });
  });

  test("verifies share links on the server's host", () => {
    const intentFilters = application.activity[0]['intent-filter'];
    expect(intentFilters.find(({ $ }) => $?.['android:autoVerify'] === 'true').data).toEqual([
      {
        $: {
          'android:scheme': 'https',
          'android:host': 'api.troyline.example',
          'android:pathPrefix': '/s/',
        },
      },
    ]);
  });
});
