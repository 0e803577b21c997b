import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const VOICE_ACTIVITY = {
  'android:name': 'com.roadtally.voice.VoiceActivity',
  // Exported for Google Assistant. With no intent filter, no link can resolve to it.
  'android:exported': 'true',
  // A shortcut clears the task that it starts in, which must not be the app's own.
  'android:taskAffinity': '',
  'android:excludeFromRecents': 'true',
  'android:theme': '@android:style/Theme.NoDisplay',
} as const;

const withResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      await cp(path.join(__dirname, 'shortcuts'), resources, { recursive: true });

      // Gradle fills in this placeholder in a manifest, but not in a resource.
      const shortcuts = path.join(resources, 'xml/shortcuts.xml');
      const template = await readFile(shortcuts, 'utf8');
      await writeFile(shortcuts, template.replaceAll('${applicationId}', mod.android!.package!));
      return mod;
    },
  ]);

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), {
      'meta-data': [{ $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } }],
    });
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.activity!.filter(
      ({ $ }) => $['android:name'] !== VOICE_ACTIVITY['android:name'],
    );
    application.activity = [...others, { $: VOICE_ACTIVITY }];
    return mod;
  });

/** Offers the two voice commands to Google Assistant and to a long press on the app's icon. */
const withShortcuts: ConfigPlugin = (config) => withPlugins(config, [withResources, withManifestEntries]);

export default withShortcuts;
