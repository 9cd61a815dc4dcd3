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
const ENTITLEMENTS = 'ios/Rampside/Rampside.entitlements';
const WIDGET_TARGET = 'ios/ExpoWidgetsTarget';
const APP_GROUP = /<string>group\.app\.rampside<\/string>/;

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
    pattern: /AsyncStorage_db_size_in_MB=256/,
  },
  {
    description: 'iOS has a widget extension target',
    path: 'ios/Rampside.xcodeproj/project.pbxproj',
    pattern: /PRODUCT_BUNDLE_IDENTIFIER = "?app\.rampside\.widgets/,
  },
  {
    description: 'iOS bundles the airport widget and the Live Activities',
    path: `${WIDGET_TARGET}/index.swift`,
    pattern: /AirportWidget\(\)[^]*WidgetLiveActivity\(\)/,
  },
  {
    description: 'iOS offers Lock Screen and Home Screen widget sizes',
    path: `${WIDGET_TARGET}/AirportWidget.swift`,
    pattern: /\.accessoryRectangular.*\.systemSmall/,
  },
  {
    description: 'iOS widgets have an airport chooser',
    path: `${WIDGET_TARGET}/AirportWidget.swift`,
    pattern: /AirportOptionsProvider: DynamicOptionsProvider/,
  },
  { description: 'iOS app is in the app group', path: ENTITLEMENTS, pattern: APP_GROUP },
  {
    description: 'iOS widgets are in the app group',
    path: `${WIDGET_TARGET}/ExpoWidgetsTarget.entitlements`,
    pattern: APP_GROUP,
  },
  { description: 'iOS may receive pushes', path: ENTITLEMENTS, pattern: /aps-environment/ },
  {
    description: 'iOS supports Live Activities',
    path: INFO_PLIST,
    pattern: /NSSupportsLiveActivities<\/key>\s*<true\/>/,
  },
  {
    description: 'iOS Live Activities get push tokens',
    path: INFO_PLIST,
    pattern: /ExpoWidgets_EnablePushNotifications<\/key>\s*<true\/>/,
  },
  { description: 'iOS has the background processing mode', path: INFO_PLIST, pattern: /<string>processing<\/string>/ },
  {
    description: 'iOS permits the background task',
    path: INFO_PLIST,
    pattern: /com\.expo\.modules\.backgroundtask\.processing/,
  },
  {
    description: 'iOS has no other continuous background mode',
    path: INFO_PLIST,
    pattern: /<string>(location|audio|remote-notification)<\/string>/,
    isAbsent: true,
  },
  {
    description: 'iOS may reach a dev server on the local network',
    path: INFO_PLIST,
    pattern: /NSAllowsLocalNetworking<\/key>\s*<true\/>/,
  },
  {
    description: 'Android has the airport widget',
    path: ANDROID_MANIFEST,
    pattern: /<receiver android:name="\.AirportWidgetProvider"/,
  },
  {
    description: 'Android redraws the widget every 30 minutes',
    path: 'android/app/src/main/res/xml/airport_widget_info.xml',
    pattern: /updatePeriodMillis="1800000"/,
  },
  {
    description: 'Android has a data sync foreground service',
    path: ANDROID_MANIFEST,
    pattern: /app\.notifee\.core\.ForegroundService"[^>]*foregroundServiceType="dataSync"/,
  },
  { description: 'Android may run that service', path: ANDROID_MANIFEST, pattern: /FOREGROUND_SERVICE_DATA_SYNC/ },
  { description: 'Android may post notifications', path: ANDROID_MANIFEST, pattern: /POST_NOTIFICATIONS/ },
  { description: 'Android has the notification icon', path: ANDROID_MANIFEST, pattern: /@drawable\/notification_icon/ },
  {
    description: 'Android removes exact alarms',
    path: ANDROID_MANIFEST,
    pattern: /SCHEDULE_EXACT_ALARM" tools:node="remove"/,
  },
  {
    description: 'Android development builds may use plain HTTP',
    path: 'android/app/src/debug/AndroidManifest.xml',
    pattern: /usesCleartextTraffic="true"/,
  },
  {
    description: 'Android release builds may not use plain HTTP',
    path: ANDROID_MANIFEST,
    pattern: /usesCleartextTraffic="true"/,
    isAbsent: true,
  },
];
