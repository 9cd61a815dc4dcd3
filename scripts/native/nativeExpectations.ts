import { BUILD_ENVIRONMENT } from './runExpo';

interface NativeExpectation {
  description: string;
  /** Relative to the prebuild output. */
  path: string;
  pattern: RegExp;
  /** True when the file must exist without matching `pattern`. */
  isAbsent?: boolean;
}

const INFO_PLIST = 'ios/Rampside/Info.plist';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

export const NATIVE_EXPECTATIONS: readonly NativeExpectation[] = [
  { description: 'iOS opens rampside:// links', path: INFO_PLIST, pattern: /<string>rampside<\/string>/ },
  { description: 'Android opens rampside:// links', path: ANDROID_MANIFEST, pattern: /android:scheme="rampside"/ },
  { description: 'iOS links the Google map', path: 'ios/Podfile', pattern: /react-native-maps\/Google/ },
  {
    description: 'iOS has its map key',
    path: 'ios/Rampside/AppDelegate.swift',
    pattern: new RegExp(BUILD_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY),
  },
  {
    description: 'Android has its map key',
    path: ANDROID_MANIFEST,
    pattern: new RegExp(BUILD_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY),
  },
  {
    description: 'iOS asks for approximate location',
    path: INFO_PLIST,
    pattern: /NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/,
  },
  {
    description: 'iOS never asks for background location',
    path: INFO_PLIST,
    pattern: /NSLocationAlways/,
    isAbsent: true,
  },
  {
    description: 'Android removes precise location',
    path: ANDROID_MANIFEST,
    pattern: /ACCESS_FINE_LOCATION" tools:node="remove"/,
  },
  {
    description: 'iOS has a privacy manifest',
    path: 'ios/Rampside/PrivacyInfo.xcprivacy',
    pattern: /NSPrivacyTracking<\/key>\s*<false\/>/,
  },
  {
    description: 'Android has a monochrome icon',
    path: 'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml',
    pattern: /<monochrome/,
  },
  {
    description: 'Android storage fits a full history',
    path: 'android/gradle.properties',
    pattern: /AsyncStorage_db_size_in_MB=64/,
  },
];
