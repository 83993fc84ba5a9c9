import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import { NotoNastaliqUrdu_700Bold } from '@expo-google-fonts/noto-nastaliq-urdu/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import type { FontSource } from 'expo-font';

import type { Script } from '@/lib/languages';

/** Each key is a font family. */
export const TYPEFACES: Record<`${Script}-${'regular' | 'bold'}`, FontSource> = {
  'latin-regular': NotoSans_400Regular,
  'latin-bold': NotoSans_700Bold,
  'arabic-regular': NotoSansArabic_400Regular,
  'arabic-bold': NotoSansArabic_700Bold,
  'nastaliq-regular': NotoNastaliqUrdu_400Regular,
  'nastaliq-bold': NotoNastaliqUrdu_700Bold,
  'devanagari-regular': NotoSansDevanagari_400Regular,
  'devanagari-bold': NotoSansDevanagari_700Bold,
  'bengali-regular': NotoSansBengali_400Regular,
  'bengali-bold': NotoSansBengali_700Bold,
};

/** In font sizes. Android clips whatever leaves a text's box, and some scripts stack tall. */
export const LEAST_LINE_HEIGHT: Record<Script, number> = {
  latin: 1.25,
  arabic: 1.8,
  nastaliq: 2.5,
  devanagari: 1.6,
  bengali: 1.6,
};
