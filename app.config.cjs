const path = require('node:path');

const { version } = require('./package.json');
const { colors } = require('./shared/theme/tokens.json');

const APP_IDENTIFIER = 'app.candlewright';

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  const getAssetPath = (name) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  return {
    name: 'Candlewright',
    slug: 'candlewright',
    version,
    // Google sign-in returns through the application id.
    scheme: ['candlewright', APP_IDENTIFIER],
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: APP_IDENTIFIER, buildNumber: '1', supportsTablet: true },
    android: {
      package: APP_IDENTIFIER,
      versionCode: 1,
      // A backup would copy the sign-in session to another device.
      allowBackup: false,
      // Added by expo-file-system. The app writes only to its own cache directory.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
      adaptiveIcon: {
        foregroundImage: getAssetPath('logo.png'),
        backgroundColor: colors.dark.page,
      },
    },
    web: { output: 'single', favicon: getAssetPath('icon.png') },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-web-browser',
      '@react-native-community/datetimepicker',
      [
        'expo-splash-screen',
        { image: getAssetPath('logo.png'), imageWidth: 220, backgroundColor: colors.dark.page },
      ],
    ],
  };
};
