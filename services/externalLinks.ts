import * as Linking from 'expo-linking';

export interface ExternalLinks {
  openUrl(url: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
}

export function createExternalLinks(): ExternalLinks {
  return { openUrl: Linking.openURL, openSystemSettings: Linking.openSettings };
}
