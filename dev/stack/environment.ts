import { hostAndPortOf, urlOf, type StackAddress } from './address';

/** The settings that point server code, and the Firebase Admin SDK under it, at a stack. */
export const serverEnvironment = (stack: StackAddress) => ({
  GCLOUD_PROJECT: stack.projectId,
  FIREBASE_AUTH_EMULATOR_HOST: hostAndPortOf(stack, 'auth'),
  FIRESTORE_EMULATOR_HOST: hostAndPortOf(stack, 'firestore'),
  METADATA_SERVER_DETECTION: 'none',
  SMTP_URL: urlOf(stack, 'smtp'),
  MAIL_FROM: 'Emberseal <no-reply@emberseal.test>',
  APP_URL: urlOf(stack, 'app'),
  MEDIA_URL: urlOf(stack, 'media'),
});
