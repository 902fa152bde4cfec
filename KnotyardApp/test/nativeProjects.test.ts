import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APP_SCHEME } from '@knotyard/contract/website';
import plist from 'plist';
import { dependencies } from '../package.json';

const inApp = (...parts) => path.join(__dirname, '..', ...parts);
const read = file => readFileSync(inApp(file), 'utf8');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

describe('the Android project', () => {
  const MANIFEST = 'src/main/AndroidManifest.xml';
  const manifest = read(`android/app/${MANIFEST}`);
  const gradle = read('android/app/build.gradle');

  it('asks only for the network, counting what its libraries ask for', () => {
    const libraries = Object.keys(dependencies)
      .map(name => `../node_modules/${name}/android/${MANIFEST}`)
      .filter(file => existsSync(inApp(file)))
      .map(read);
    const asked = captures(
      [manifest, ...libraries].join(),
      /<uses-permission[^>]+android:name="([^"]+)"/g,
    );
    const removed = captures(manifest, /"([^"]+)"\s+tools:node="remove"/g);

    expect(new Set(asked.filter(name => !removed.includes(name)))).toEqual(
      new Set([
        'android.permission.INTERNET',
        'android.permission.ACCESS_NETWORK_STATE',
      ]),
    );
  });

  it('keeps its data out of backups and transfers', () => {
    const rules = read(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    );

    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('"@xml/data_extraction_rules"');
    expect(captures(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(['file', 'database', 'sharedpref']),
    );
  });

  it('leaves cleartext to the plugin that allows it only in debug', () => {
    expect(manifest).toContain('CleartextTraffic="${usesCleartextTraffic}"');
    expect(manifest).not.toContain('networkSecurityConfig');
  });

  it('builds no release without a server address and its own key', () => {
    expect(gradle).toMatch(
      /"preReleaseBuild".*\s+dependsOn requireServerUrl, requireSigningKey/,
    );
    expect(captures(gradle, /signingConfigs\.(\w+)/g)).toEqual(['release']);
  });

  it('does not mirror its English screens for a right-to-left locale', () => {
    expect(manifest).toContain('android:supportsRtl="false"');
  });

  it('opens links into the running app', () => {
    expect(manifest).toContain(`<data android:scheme="${APP_SCHEME}" />`);
    expect(manifest).toContain('android:launchMode="singleTask"');
  });
});

describe('the iOS project', () => {
  const GUARD = 'scripts/guard-server-address.sh';
  const info = plist.parse(read('ios/Knotyard/Info.plist'));
  const project = read('ios/Knotyard.xcodeproj/project.pbxproj');
  const resources = captures(project, /\/\* (\S+) in Resources \*\/,/g);

  const guardRelease = serverUrl => {
    const build = mkdtempSync(path.join(tmpdir(), 'knotyard-'));
    writeFileSync(
      path.join(build, 'GeneratedInfoPlistDotEnv.h'),
      serverUrl ? `#define SERVER_URL  ${serverUrl}\n` : '\n',
    );
    const result = spawnSync(inApp('ios', GUARD), {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        BUILD_DIR: build,
        CONFIGURATION: 'Release',
        NODE_BINARY: process.execPath,
        SRCROOT: inApp('ios'),
      },
    });
    rmSync(build, { recursive: true });
    return result;
  };

  it('bundles and registers every font, with its licence', () => {
    const files = readdirSync(inApp('assets/fonts'));
    // The icon package's pod bundles this file, but does not register it.
    const iconFont = 'fa-solid-900.ttf';

    expect(resources).toEqual(expect.arrayContaining(files));
    expect(new Set(info.UIAppFonts)).toEqual(
      new Set([...files.filter(file => file.endsWith('.ttf')), iconFont]),
    );
  });

  it('bundles a privacy manifest that declares no tracking', () => {
    const privacy = plist.parse(read('ios/Knotyard/PrivacyInfo.xcprivacy'));

    expect(resources).toContain('PrivacyInfo.xcprivacy');
    expect(privacy.NSPrivacyTracking).toBe(false);
  });

  it('makes no exception for cleartext and asks for no permission', () => {
    expect(
      Object.keys(info).filter(key =>
        /AppTransportSecurity|UsageDescription/.test(key),
      ),
    ).toEqual([]);
  });

  it('opens links, from cold as well as while running', () => {
    const scene = read('ios/Knotyard/SceneDelegate.swift');

    expect(info.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [APP_SCHEME] },
    ]);
    expect(scene).toContain('launchOptions[.url]');
    expect(scene).toContain('RCTLinkingManager.application');
  });

  it('checks the address in every build, and releases for a public https one', () => {
    expect(project).toContain(GUARD);
    expect(guardRelease('https://knotyard.example').status).toBe(0);
  });

  it.each([
    undefined,
    'knotyard.example',
    'http://knotyard.example',
    'https://knotyard.example/api/v1',
    'https://localhost:4100',
    'https://127.0.0.1',
    'https://[::1]',
  ])('refuses a release whose server address is %s', serverUrl => {
    expect(guardRelease(serverUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('error: SERVER_URL'),
    });
  });
});
