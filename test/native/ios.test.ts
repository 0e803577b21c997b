import { readFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { SIRI_WITHOUT_PROGRESS } from '../phone/assistant';
import { autolink, prebuild } from './prebuild';

let project;
let info;
const read = (...file) => readFileSync(path.join(project, 'ios', ...file), 'utf8');

/** The Swift in the folders that Xcode compiles into the app itself. */
function swiftInAppTarget() {
  const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
  const groups = xcode.hash.project.objects.PBXFileSystemSynchronizedRootGroup;
  const { target } = xcode.getTarget('com.apple.product-type.application');
  return target.fileSystemSynchronizedGroups
    .map(({ value }) => groups[value].path)
    .flatMap((folder) =>
      readdirSync(path.join(project, 'ios', folder)).map((name) => path.join(folder, name)),
    )
    .filter((file) => file.endsWith('.swift'))
    .map((file) => read(file))
    .join('\n');
}

beforeAll(() => {
  project = prebuild('ios');
  info = plist.parse(read('Roadtally/Info.plist'));
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the generated iOS project', () => {
  it('is Roadtally, dark and upright', () => {
    expect(info).toMatchObject({ CFBundleDisplayName: 'Roadtally', UIUserInterfaceStyle: 'Dark' });
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('roadtally');
    expect(info.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  });

  it('runs in the background for location alone', () => {
    expect(info.UIBackgroundModes).toEqual(['location']);
  });

  it('starts its JavaScript without waiting for a scene', () => {
    expect(info).not.toHaveProperty('UIApplicationSceneManifest');
    expect(read('Roadtally/AppDelegate.swift')).toContain('startReactNative');
  });

  it.each([
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSMotionUsageDescription',
  ])('says in %s what the data is for and where it stays', (key) => {
    expect(info[key]).toMatch(/drive.*stays on this phone\.$/);
  });

  it('has no entitlement, for push or anything else', () => {
    expect(Object.keys(plist.parse(read('Roadtally/Roadtally.entitlements')))).toEqual([]);
  });

  it('compiles both intents and their Siri phrases into the app target', () => {
    const swift = swiftInAppTarget();
    expect(swift).toContain('struct LogDrivingIntent: AppIntent');
    expect(swift).toContain('struct CheckProgressIntent: AppIntent');
    expect(swift).toContain(': AppShortcutsProvider');
    expect(swift).toContain('"Log driving in \\(.applicationName)"');
    expect(swift).toContain('"Check progress in \\(.applicationName)"');
    expect(swift).toContain(SIRI_WITHOUT_PROGRESS);
  });

  it('registers our modules', () => {
    autolink(project, 'generate-modules-provider', {
      target: 'ios/Provider.swift',
      'target-name': 'Roadtally',
      'podfile-properties-file-path': 'ios/Podfile.properties.json',
    });
    expect(read('Provider.swift')).toContain('VoiceModule.self');
    expect(read('Provider.swift')).toContain('UptimeModule.self');
    expect(read('Provider.swift')).toContain('LogbookFolder.self');
  });

  it('excludes from backups the folder that expo-sqlite uses', () => {
    const sqlite = read('../node_modules/expo-sqlite/ios/SQLiteModule.swift');
    const [, folder] = /documentDirectory\?\.appendingPathComponent\(("\w+")\)/.exec(sqlite);
    expect(swiftInAppTarget()).toContain(`URL.documentsDirectory.appendingPathComponent(${folder}`);
    expect(swiftInAppTarget()).toContain('isExcludedFromBackup = true');
  });
});
