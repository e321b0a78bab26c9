import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const DEV_SERVER_ORIGIN =
  Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;
