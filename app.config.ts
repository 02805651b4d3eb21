import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0B4654';
const APP_ID = 'com.deskbell.app';

const config: ExpoConfig = {
  name: 'Deskbell',
  slug: 'deskbell',
  scheme: 'deskbell',
  version: '0.2.1',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // Required by the share sheet's Save Image action.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'Deskbell saves a photo from a text when you ask it to.',
    },
  },
  android: {
    package: APP_ID,
    // Firebase's client configuration. Without it an Android build gets no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays allowed: expo-image-picker's camera needs it on Android 7 to 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      {
        microphonePermission:
          'Deskbell uses the microphone for your business calls and to record greetings.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Deskbell uses the camera to take photos that you text to customers.',
        photosPermission: 'Deskbell uses the photos you choose to text them to customers.',
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Deskbell lists your contacts so that you can choose which to share with your team.',
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  // Expo's push service issues tokens per project.
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
