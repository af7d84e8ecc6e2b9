import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getCountry, getTimeZone } from 'react-native-localize';
import type { SystemAdapter } from '../system';

export const nativeSystem: SystemAdapter = {
  openSettings: () => Linking.openSettings(),
  hideSplash: () => void BootSplash.hide({ fade: true }),
  getRegion: getCountry,
  getTimeZone,
};
