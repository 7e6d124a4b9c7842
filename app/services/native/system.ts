import { getCalendars } from 'expo-localization';
import { Appearance, Linking, Share } from 'react-native';

import type { SystemService } from '../system';

export const system: SystemService = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),

  async openShareSheet({ title, message }) {
    await Share.share({ title, message }, { dialogTitle: title, subject: title });
  },

  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,

  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
