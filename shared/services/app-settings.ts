import type { FirebaseOptions } from 'firebase/app';
import { Platform } from 'react-native';

interface AppSettings {
  firebaseOptions: FirebaseOptions;
  googleClientId: string | undefined;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`Missing setting ${name}. See .env.example.`);
  return value.trim();
}

/** Expo inlines each variable at build time, so each must be written out as `process.env.NAME`. */
export function readAppSettings(): AppSettings {
  return {
    firebaseOptions: {
      apiKey: requireSetting(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    googleClientId: Platform.select({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    }),
  };
}
