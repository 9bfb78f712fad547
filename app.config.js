const { version } = require('./package.json');

const APP_ID = 'com.troyline.app';
const LIGHT_BACKGROUND = '#F6F5F2';
const DARK_BACKGROUND = '#111316';

/** Expo's template or a library declares each of these. The system's photo picker needs none. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Share links on this host open the installed app. The platforms verify https hosts only. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

/** @returns {import('expo/config').ExpoConfig} */
module.exports = ({ assetDirectory = './assets' }) => ({
  name: 'Troyline',
  slug: 'troyline',
  scheme: 'troyline',
  version,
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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
  experiments: { reactCompiler: true },
  plugins: [
    require.resolve('./plugins/withHttpsApiUrl'),
    require.resolve('./plugins/withoutDeviceTransfer'),
    // An app built with the iOS 27 SDK is terminated at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
        // Never requested, but Apple rejects an upload that links the API without a purpose string.
        motionUsagePermission: 'Troyline does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: "Troyline uses the photo you pick as your company's logo.",
        // Never requested, but linked, like the motion API above.
        cameraPermission: 'Troyline does not use the camera. You pick a logo from your photos.',
        microphonePermission: false,
      },
    ],
  ],
});
