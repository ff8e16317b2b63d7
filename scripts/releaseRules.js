// What a release may hold. Each function gives a list of faults, in words.

/** Each permission, with the feature that needs it. */
const ANDROID_PERMISSIONS = {
  'android.permission.CAMERA': 'scanning a class list',
  'android.permission.INTERNET': 'Drive backup',
  'android.permission.ACCESS_NETWORK_STATE': 'the queued backup',
  'android.permission.USE_BIOMETRIC': 'the app lock',
  'android.permission.USE_FINGERPRINT': 'the app lock before Android 9',
};
const IOS_PERMISSIONS = {
  NSCameraUsageDescription: 'scanning a class list',
  NSFaceIDUsageDescription: 'the app lock',
};

const TEST_WORDS = ['example.test', 'stand-in-client', 'Stand-in Google'];

function permissionFaults(platform, asked, needed) {
  return [
    ...asked
      .filter((name) => !(name in needed))
      .map((name) => `${platform} asks for ${name}, which no feature uses.`),
    ...Object.keys(needed)
      .filter((name) => !asked.includes(name))
      .map((name) => `${platform} lacks ${name}, for ${needed[name]}.`),
  ];
}

/** `sources` are the paths in the bundle's source map. */
function bundleFaults(sources, code) {
  const own = sources
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(/^\//, ''));
  return [
    ...own.filter((source) => /^(dev|test|bench)\//.test(source)).map((source) => `holds ${source}.`),
    ...TEST_WORDS.filter((word) => code.includes(word)).map((word) => `holds "${word}".`),
    // Without these, the searches above were blind.
    !own.includes('src/lib/device/phone.ts') && "lacks the phone's devices.",
    !code.includes('oauth2.googleapis.com') && "lacks Google's address.",
  ].filter(Boolean);
}

function androidFaults(manifest, libraryManifests) {
  const entries = manifest['uses-permission'].map(({ $ }) => $);
  const removed = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const declared = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...libraryManifests.flatMap((xml) =>
      [...xml.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map((match) => match[1]),
    ),
  ]);
  const application = manifest.application[0].$;
  return [
    ...permissionFaults(
      'Android',
      [...declared].filter((name) => !removed.includes(name)),
      ANDROID_PERMISSIONS,
    ),
    application['android:allowBackup'] !== 'false' && 'Android would back the database up to Google.',
    !application['android:dataExtractionRules'] && 'Android would copy the database to another phone.',
  ].filter(Boolean);
}

function iosFaults({ infoPlist, entitlements = {} }, { en = {}, tr = {} }) {
  const asked = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    // The development client's own build step strips its text from a release.
    .filter((key) => !infoPlist[key].startsWith('Expo Dev Launcher'));
  return [
    ...permissionFaults('iOS', asked, IOS_PERMISSIONS),
    ...asked.filter((key) => en[key] !== infoPlist[key]).map((key) => `${key} is not our English text.`),
    ...asked.filter((key) => !tr[key] || tr[key] === en[key]).map((key) => `${key} has no Turkish text.`),
    ...permissionFaults('iOS', Object.keys(entitlements), {}),
  ];
}

/** Checks the native settings that the app's JavaScript depends on, given the introspected `modResults`. */
function findSettingFaults({ android, ios }, applicationId) {
  const [activity] = android.manifest.manifest.application[0].activity;
  const androidSchemes = activity['intent-filter']
    .flatMap(({ data = [] }) => data)
    .map(({ $ }) => $['android:scheme']);
  const iosSchemes = ios.infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);
  const androidStyle = android.strings.resources.string.find(
    ({ $ }) => $.name === 'expo_system_ui_user_interface_style',
  );
  return [
    !androidSchemes.includes(applicationId) && `Android lacks the OAuth redirect scheme ${applicationId}.`,
    !iosSchemes.includes(applicationId) && `iOS lacks the OAuth redirect scheme ${applicationId}.`,
    activity.$['android:windowSoftInputMode'] !== 'adjustResize' &&
      'android:windowSoftInputMode must be adjustResize for keyboard avoidance.',
    androidStyle?._ !== 'light' &&
      "Android's userInterfaceStyle must be light, which requires expo-system-ui.",
    ios.infoPlist.UIUserInterfaceStyle !== 'Light' && 'UIUserInterfaceStyle must be Light.',
  ].filter(Boolean);
}

module.exports = { androidFaults, bundleFaults, findSettingFaults, iosFaults };
