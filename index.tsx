import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/shared/providers/AppRoot';
import { readAppSettings } from '@/shared/services/app-settings';
import { createFirebaseClient } from '@/shared/services/firebase.service';
import { createGoogleSignIn } from '@/shared/services/google-sign-in.service';

const { firebaseOptions, googleClientId } = readAppSettings();

const services = {
  firebase: createFirebaseClient(firebaseOptions),
  clock: Date,
  googleSignIn: googleClientId ? createGoogleSignIn(googleClientId) : undefined,
};

registerRootComponent(() => <AppRoot services={services} />);
