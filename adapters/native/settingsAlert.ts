import { Alert } from 'react-native';

export function showSettingsFailure(): void {
  Alert.alert("Couldn't open Settings", "Open your phone's Settings app and find Sorrel there.");
}
