export interface Profile {
  apiLevel: number;
  /** Silent and Do Not Disturb are one thing: each sets, ends and hides the other. */
  coupled: boolean;
}

export const PROFILES = {
  android9: { apiLevel: 28, coupled: true },
  android13: { apiLevel: 33, coupled: false },
  android15: { apiLevel: 35, coupled: true },
  android17: { apiLevel: 37, coupled: true },
} satisfies Record<string, Profile>;

export type ProfileName = keyof typeof PROFILES;
export const PROFILE_NAMES = Object.keys(PROFILES) as ProfileName[];
