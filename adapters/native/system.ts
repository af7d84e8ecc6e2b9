import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getCountry, getTimeZone } from 'react-native-localize';
import type { SystemAdapter } from '../system';
import { showSettingsFailure } from './settingsAlert';

export const nativeSystem: SystemAdapter = {
  openSettings: () => Linking.openSettings().catch(showSettingsFailure),
  hideSplash: () => void BootSplash.hide({ fade: true }).catch(() => {}),
  getRegion: getCountry,
  getTimeZone,
};
