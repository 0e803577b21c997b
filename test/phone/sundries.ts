import type { Calendar, Locale as ExpoLocale } from 'expo-localization';
import type { ExpoModules } from '../../src/lib/device/expo/modules';
import type { Locale } from '../../src/lib/device/locale';
import type { System } from './system';

export type Sundries = ReturnType<typeof createSundries>;

const FEEDBACK = { Success: 'success', Warning: 'warning', Error: 'error' };

/** The small modules, which only answer or keep a record. */
export function createSundries(system: System, locale: Locale) {
  const vibrations: string[] = [];
  const openedLinks: string[] = [];

  async function open(url: string): Promise<true> {
    openedLinks.push(url);
    system.changed();
    return true;
  }

  const modules: Pick<ExpoModules, 'Crypto' | 'Haptics' | 'Linking' | 'Localization'> = {
    Crypto: { randomUUID: () => crypto.randomUUID() },
    Haptics: {
      NotificationFeedbackType: FEEDBACK as ExpoModules['Haptics']['NotificationFeedbackType'],
      notificationAsync: async (type) => void vibrations.push(String(type)),
    },
    Linking: {
      openURL: open,
      openSettings: async () => void open('app-settings:'),
      sendIntent: async (action) => void open(action),
    },
    Localization: {
      getLocales: () => [{ languageTag: locale.languageTag, regionCode: locale.country } as ExpoLocale],
      getCalendars: () => [{ uses24hourClock: locale.uses24HourClock } as Calendar],
    },
  };
  return { modules, vibrations, openedLinks };
}
