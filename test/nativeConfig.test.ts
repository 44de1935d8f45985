import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const LANGUAGES = ['en', 'it', 'es', 'fr', 'de', 'ja'];
const INTERNET = 'android.permission.INTERNET';

let projectDirectory;

// Prebuilds a temporary copy, so the repository never gets android/ or ios/.
beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'misoka-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'prebuild',
      '--no-install',
      '--template',
      require.resolve('expo/template.tgz'),
    ],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true, force: true }));

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readAndroidXml(relativePath) {
  return XML.parseXMLAsync(readProjectFile(`android/app/src/${relativePath}`));
}

async function readPermissions(sourceSet) {
  const { manifest } = await readAndroidXml(`${sourceSet}/AndroidManifest.xml`);
  const permissions = { requested: [], removed: [] };
  for (const { $: attributes } of manifest['uses-permission']) {
    const group = attributes['tools:node'] === 'remove' ? 'removed' : 'requested';
    permissions[group].push(attributes['android:name']);
  }
  return permissions;
}

async function readApplication() {
  const { manifest } = await readAndroidXml('main/AndroidManifest.xml');
  return manifest.application[0];
}

/** Returns the XML without whitespace between elements. */
function readPlist(relativePath) {
  return readProjectFile(`ios/Misoka/${relativePath}`).replace(/>\s+</g, '><');
}

describe('Android', () => {
  test('the release manifest removes INTERNET', async () => {
    expect(await readPermissions('release')).toEqual({ requested: [], removed: [INTERNET] });
  });

  test('the main manifest requests only VIBRATE and, for Metro, INTERNET', async () => {
    const { requested } = await readPermissions('main');

    expect(requested.sort()).toEqual([INTERNET, 'android.permission.VIBRATE']);
  });

  test.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('the main manifest removes %s', async (permission) => {
    expect((await readPermissions('main')).removed).toContain(permission);
  });

  test.each(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'])('reminders keep %s', async (name) => {
    expect((await readPermissions('main')).removed).not.toContain(`android.permission.${name}`);
  });

  test('backup is disabled', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])("%s excludes the app's files", async (section) => {
    const rules = await readAndroidXml('main/res/xml/data_extraction_rules.xml');

    expect(rules['data-extraction-rules'][section][0].exclude).toContainEqual({
      $: { domain: 'file', path: '.' },
    });
  });

  test('updates are disabled', async () => {
    expect((await readApplication())['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('Firebase is not configured', () => {
    expect(readProjectFile('android/app/build.gradle')).not.toContain('google-services');
  });

  test('every language is declared', async () => {
    const localeConfig = await readAndroidXml('main/res/xml/locales_config.xml');

    expect(localeConfig['locale-config'].locale.map(({ $ }) => $['android:name'])).toEqual(
      LANGUAGES,
    );
  });
});

describe('iOS', () => {
  test('the app has no entitlements, so neither push nor iCloud', () => {
    expect(readPlist('Misoka.entitlements')).toContain('<plist version="1.0"><dict/></plist>');
  });

  test.each([
    ['NSPrivacyTracking', '<false/>'],
    ['NSPrivacyTrackingDomains', '<array/>'],
    ['NSPrivacyCollectedDataTypes', '<array/>'],
  ])('the privacy manifest sets %s to %s', (key, expectedValue) => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toContain(`<key>${key}</key>${expectedValue}`);
  });

  test('the persistent directories are excluded from backup before JavaScript starts', () => {
    expect(readProjectFile('ios/Misoka/AppDelegate.swift')).toMatch(
      /\["SQLite","snapshots","quarantine"\].+isExcludedFromBackup = true.+startReactNative/s,
    );
  });

  test('the app declares no protected resource, background mode or file sharing', () => {
    expect(readPlist('Info.plist')).not.toMatch(
      /UsageDescription|UIBackgroundModes|UIFileSharingEnabled/,
    );
  });

  test('updates are disabled', () => {
    expect(readPlist('Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>');
  });

  test('the appearance follows the system', () => {
    expect(readPlist('Info.plist')).toContain(
      '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
    );
  });

  test('every language is declared', () => {
    const items = LANGUAGES.map((language) => `<string>${language}</string>`).join('');

    expect(readPlist('Info.plist')).toContain(
      `<key>CFBundleLocalizations</key><array>${items}</array>`,
    );
  });
});
