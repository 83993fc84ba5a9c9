import type { PackageSettingsPage, Silencer } from '@/modules/silencer/types';

export type SettingsPage = PackageSettingsPage | 'policyAccess' | 'notifications' | 'battery';

/** All that the app needs from the phone. An entry point hands in the real ones or stand-ins. */
export interface Services {
  silencer: Silencer;
  preferences: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  notifications: {
    isAllowed(): Promise<boolean>;
    /** `blocked` means that Android no longer asks, so only its settings page can allow them. */
    request(): Promise<'answered' | 'blocked'>;
    nameChannel(name: string): Promise<void>;
    showTest(title: string, body: string): Promise<void>;
  };
  system: {
    /** The user's languages, best first. */
    languageCodes(): string[];
    uses24HourClock(): boolean;
    openSettings(page: SettingsPage): Promise<void>;
    /** Returns a function that stops listening. */
    onForeground(listener: () => void): () => void;
  };
}
