import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import blockedPermissions from './plugins/blocked-permissions.json';
import brand from './src/constants/brand.json';

const [major = 0, minor = 0, patch = 0] = version.split('.').map(Number);

// The time picker and its Time4J find their own members by reflection, which R8 cannot see. Shrunk,
// Time4J fails as the app starts, and the hour wheel lands on AM whenever it passes twelve.
const TIME_PICKER_KEEP_RULES = `
-keep class net.time4j.** { *; }
-keep class com.henninghall.date_picker.** { *; }
`;

const config: ExpoConfig = {
  name: 'Samt',
  slug: 'samt',
  scheme: 'samt',
  version,
  platforms: ['android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  android: {
    package: brand.applicationId,
    versionCode: major * 10_000 + minor * 100 + patch,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    // The five that Samt asks for are in the module's manifest. These come uninvited, listed by source.
    blockedPermissions: Object.values(blockedPermissions).flat(),
    adaptiveIcon: {
      backgroundColor: brand.night,
      foregroundImage: './assets/images/icon-foreground.png',
      monochromeImage: './assets/images/icon-monochrome.png',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    ['expo-notifications', { icon: './assets/images/notification.png', color: brand.gold }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 96,
        backgroundColor: brand.cream,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: brand.night },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
          extraProguardRules: TIME_PICKER_KEEP_RULES,
        },
      },
    ],
    './plugins/with-offline-release',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
