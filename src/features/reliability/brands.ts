import type { ParseKeys } from 'i18next';

export const STEP_KINDS = ['autostart', 'battery', 'recents'] as const;

export interface BrandGuide {
  /** Empty for the general steps. */
  names: string[];
  steps: Partial<Record<(typeof STEP_KINDS)[number], ParseKeys>>;
}

function usualSteps(
  id: 'xiaomi' | 'huawei' | 'oppo' | 'vivo' | 'tecno' | 'general',
): BrandGuide['steps'] {
  return {
    autostart: `guide.brand.${id}.autostart`,
    battery: `guide.brand.${id}.battery`,
    recents: 'guide.lockCard',
  };
}

const GENERAL_GUIDE: BrandGuide = { names: [], steps: usualSteps('general') };

export const BRAND_GUIDES: BrandGuide[] = [
  {
    names: ['Xiaomi', 'Redmi', 'POCO'],
    steps: { ...usualSteps('xiaomi'), recents: 'guide.brand.xiaomi.recents' },
  },
  { names: ['Huawei', 'Honor'], steps: usualSteps('huawei') },
  { names: ['Oppo', 'Realme', 'OnePlus'], steps: usualSteps('oppo') },
  { names: ['Vivo', 'iQOO'], steps: usualSteps('vivo') },
  { names: ['Samsung'], steps: { battery: 'guide.brand.samsung.battery' } },
  { names: ['Tecno', 'Infinix', 'itel'], steps: usualSteps('tecno') },
  GENERAL_GUIDE,
];

/** Matches a brand at the start of a word: "INFINIX MOBILITY LIMITED" is Infinix, "OUKITEL" is not itel. */
export function findBrandGuide(manufacturer: string): BrandGuide {
  const words = manufacturer.toLowerCase().split(/\W+/);
  const matchesManufacturer = (name: string): boolean =>
    words.some((word) => word.startsWith(name.toLowerCase()));
  return BRAND_GUIDES.find(({ names }) => names.some(matchesManufacturer)) ?? GENERAL_GUIDE;
}
