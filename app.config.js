const APP_ID = 'com.troyline.app';
const LIGHT_BACKGROUND = '#F6F5F2';
const DARK_BACKGROUND = '#111316';

/** Share links on this host open the installed app. The platforms verify https hosts only. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

/** @returns {import('expo/config').ExpoConfig} */
module.exports = ({ assetDirectory = './assets' }) => ({
  name: 'Troyline',
  slug: 'troyline',
  scheme: 'troyline',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${assetDirectory}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_ID,
    // Tokens are in AsyncStorage, which a backup would copy off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      monochromeImage: `${assetDirectory}/adaptive-icon.png`,
      backgroundColor: LIGHT_BACKGROUND,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
    })),
  },
  web: { favicon: `${assetDirectory}/favicon.png`, output: 'single' },
  plugins: [
    'expo-font',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash.png`,
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Troyline uses your location to find your region and the nearest buyers.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: "Troyline uses the photo you pick as your company's logo.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
});
