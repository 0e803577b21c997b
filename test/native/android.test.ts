import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { autolink, prebuild } from './prebuild';

const VOICE_ACTIVITY = 'com.roadtally.voice.VoiceActivity';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

let project;
let manifest;
let shortcuts;
const source = (file) => path.join(project, 'android/app/src', file);
const readXml = (file) => parser.parse(readFileSync(source(file), 'utf8'), true);
const names = (elements) => elements.map(({ name }) => name);
const activity = (wanted) => manifest.application[0].activity.find(({ name }) => name === wanted);

function permissionsIn(buildType) {
  const overlay = readXml(`${buildType}/AndroidManifest.xml`).manifest[0]['uses-permission'];
  const removed = names(overlay.filter(({ node }) => node === 'remove'));
  return names([...manifest['uses-permission'], ...overlay]).filter((name) => !removed.includes(name));
}

beforeAll(() => {
  project = prebuild('android');
  [manifest] = readXml('main/AndroidManifest.xml').manifest;
  [shortcuts] = readXml('main/res/xml/shortcuts.xml').shortcuts;
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the generated Android project', () => {
  it('asks in release only for what detection and haptics need, and not for the internet', () => {
    expect(permissionsIn('release')).toEqual([
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
    ]);
  });

  it('lets a debug build reach Metro', () => {
    expect(permissionsIn('debug')).toContain('android.permission.INTERNET');
  });

  it('has cloud backup off', () => {
    expect(manifest.application[0].allowBackup).toBe('false');
  });

  it('has a themed icon and a notification icon', () => {
    expect(readXml('main/res/mipmap-anydpi-v26/ic_launcher.xml')['adaptive-icon'][0]).toHaveProperty(
      'monochrome',
    );
    expect(existsSync(source('main/res/drawable-xxxhdpi/notification_icon.png'))).toBe(true);
  });

  it('offers both commands to the launcher and to Google Assistant', () => {
    expect(activity('.MainActivity')['meta-data']).toEqual([
      { name: 'android.app.shortcuts', resource: '@xml/shortcuts' },
    ]);
    const target = { targetPackage: 'com.roadtally.app', targetClass: VOICE_ACTIVITY };
    const capability = 'actions.intent.OPEN_APP_FEATURE';
    expect(shortcuts).toMatchObject({
      capability: [
        { name: capability, intent: [{ ...target, parameter: [{ name: 'feature', key: 'phrase' }] }] },
      ],
      shortcut: ['log-driving', 'check-progress'].map((phrase) => ({
        shortcutId: phrase,
        intent: [{ ...target, extra: [{ name: 'phrase', value: phrase }] }],
        'capability-binding': [{ key: capability }],
      })),
    });
  });

  it('has the label, icon and spoken names that each shortcut refers to', () => {
    const [values] = readXml('main/res/values/shortcut_names.xml').resources;
    for (const { shortcutShortLabel, icon, 'capability-binding': bindings } of shortcuts.shortcut) {
      expect(names(values.string)).toContain(shortcutShortLabel.replace('@string/', ''));
      expect(names(values['string-array'])).toContain(
        bindings[0]['parameter-binding'][0].value.replace('@array/', ''),
      );
      expect(readXml(`main/res/${icon.replace('@', '')}.xml`)).toHaveProperty('vector');
    }
  });

  it('compiles the voice activity and registers our module', () => {
    const properties = readFileSync(path.join(project, 'android/gradle.properties'), 'utf8');
    autolink(project, 'mirror-kotlin-inline-modules', {
      'watched-directories-serialized': /watchedDirectories=(.*)/.exec(properties)[1],
      'kotlin-files-mirror-directory': source('kotlin'),
      'inline-modules-list-directory': source('list'),
    });
    expect(existsSync(source('kotlin/VoiceActivity.kt'))).toBe(true);
    const registered = readFileSync(source('list/ExpoInlineModulesList.java'), 'utf8');
    expect(registered).toContain('VoiceModule.class, "VoiceModule"');
    expect(registered).toContain('UptimeModule.class, "UptimeModule"');
  });

  it('gives a link no way to reach the voice activity', () => {
    expect(activity(VOICE_ACTIVITY)).toMatchObject({ exported: 'true', taskAffinity: '' });
    expect(activity(VOICE_ACTIVITY)).not.toHaveProperty('intent-filter');
  });
});
