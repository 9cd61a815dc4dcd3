import type { ExpoConfig } from 'expo/config';
import packageManifest from './package.json';

const APPLICATION_ID = 'app.rampside';
const SPLASH_IMAGE = './assets/icons/mark.png';
/** The shortest period that Android allows. */
const WIDGET_UPDATE_PERIOD_MS = 30 * 60_000;

assertReleaseEnvironment();

const airportWidget = {
  name: 'AirportWidget',
  displayName: 'Airport weather',
  description: 'ATIS letter, wind and flight category at your pinned airports.',
  ios: {
    supportedFamilies: ['accessoryRectangular', 'accessoryCircular', 'accessoryInline', 'systemSmall', 'systemMedium'],
    initialLayout: './src/widgets/iosAirportWidget.ts',
    configuration: {
      title: 'Airport weather',
      parameters: {
        // The app adds the pinned airports to these values.
        airport: {
          title: 'Airport',
          type: 'enum',
          dynamic: true,
          values: [{ name: 'Automatic', value: 'Automatic' }],
          default: 'Automatic',
        },
      },
    },
  },
  android: {
    minWidth: 110,
    minHeight: 80,
    targetCellWidth: 4,
    targetCellHeight: 2,
    initialLayout: './src/widgets/androidAirportWidget.ts',
  },
};

const config: ExpoConfig = {
  name: 'Rampside',
  slug: 'rampside',
  version: packageManifest.version,
  scheme: 'rampside',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        // The app's own defaults, and the app group that it shares with the widgets.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
      // The push token, which the server stores with its follows.
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeDeviceID',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Declared by react-native-notify-kit for exact alarms and Do Not Disturb, which the app does not use.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
  },
  plugins: [
    'expo-font',
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 120,
        backgroundColor: '#F4F4F7',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#0A0A0F' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Rampside uses your approximate location to centre the map and to find airports near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosReducedAccuracyByDefault: true,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: '#5B45E0' }],
    'expo-background-task',
    ['react-native-notify-kit', { android: { foregroundService: { types: ['dataSync'] } } }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        enableAndroid: true,
        enablePushNotifications: true,
        frequentUpdates: true,
        widgets: [airportWidget],
      },
    ],
    ['./plugins/withWidgetUpdatePeriod', { resourceName: 'airport_widget_info', periodMs: WIDGET_UPDATE_PERIOD_MS }],
    ['./plugins/withAsyncStorageSize', { sizeMb: 256 }],
  ],
};

export default config;

/** eas.json sets `RAMPSIDE_RELEASE` for the profiles that reach users. */
function assertReleaseEnvironment(): void {
  if (!process.env.RAMPSIDE_RELEASE) return;
  const missingNames = ['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_IOS_API_KEY', 'GOOGLE_MAPS_ANDROID_API_KEY'].filter(
    (name) => !process.env[name],
  );
  if (missingNames.length > 0)
    throw new Error(`A release build requires ${missingNames.join(', ')}. See docs/phone-builds.md.`);
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://'))
    throw new Error('A release build requires an https:// address in EXPO_PUBLIC_API_URL.');
}
