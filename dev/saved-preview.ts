import type { PhoneSetup } from '../test/phone/phone-state';

/** Where the browser keeps the preview across a reload. Browser tests set the scene through it. */
export const STORAGE_KEY = 'samt-preview';

export interface SavedPreview {
  phone: PhoneSetup;
  clockRunning: boolean;
}
