import { StyleSheet } from 'react-native';

/** Styles instead of classes: NativeWind maps shadow classes to Android's elevation, which has no blur. */
export const SHADOWS = StyleSheet.create({
  card: { boxShadow: '0 1px 4px rgba(28, 21, 18, 0.07)' },
  floating: { boxShadow: '0 8px 24px rgba(28, 21, 18, 0.14)' },
});
