import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwakeAdapter } from '../keepAwake';

export const nativeKeepAwake: KeepAwakeAdapter = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
