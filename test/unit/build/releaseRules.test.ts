import { androidFaults, bundleFaults, findSettingFaults, iosFaults } from '../../../scripts/releaseRules';

const permission = (name, more) => ({ $: { 'android:name': `android.permission.${name}`, ...more } });
const manifest = (more = [], allowBackup = 'false') => ({
  'uses-permission': [
    ...['CAMERA', 'INTERNET', 'ACCESS_NETWORK_STATE', 'USE_BIOMETRIC', 'USE_FINGERPRINT'].map((name) =>
      permission(name),
    ),
    ...more,
  ],
  application: [{ $: { 'android:allowBackup': allowBackup, 'android:dataExtractionRules': '@xml/rules' } }],
});

test("a library's permission is a fault until it is blocked", () => {
  const library =
    '<uses-permission\n android:maxSdkVersion="32" android:name="android.permission.VIBRATE" />';
  expect(androidFaults(manifest(), [library])).toEqual([expect.stringContaining('VIBRATE')]);
  expect(androidFaults(manifest([permission('VIBRATE', { 'tools:node': 'remove' })]), [library])).toEqual([]);
});

test("blocking a needed permission, or allowing Android's backup, is a fault", () => {
  expect(androidFaults(manifest([permission('CAMERA', { 'tools:node': 'remove' })], 'true'), [])).toEqual([
    expect.stringContaining('lacks android.permission.CAMERA'),
    expect.stringContaining('back the database up'),
  ]);
});

test('an iOS permission must be used, and have its text in both languages', () => {
  const en = { NSCameraUsageDescription: 'Camera', NSFaceIDUsageDescription: 'Face' };
  const tr = { NSCameraUsageDescription: 'Kamera', NSFaceIDUsageDescription: 'Yüz' };
  expect(iosFaults({ infoPlist: en }, { en, tr })).toEqual([]);
  expect(iosFaults({ infoPlist: en }, { en, tr: en })).toHaveLength(2);
  expect(iosFaults({ infoPlist: { ...en, NSMicrophoneUsageDescription: 'Sound' } }, { en, tr })[0]).toContain(
    'no feature uses',
  );
});

test('a bundle holds nothing from dev/ or test/, and no test login', () => {
  const [sources, code] = [
    ['/src/lib/device/phone.ts', '/node_modules/any/dev/index.js'],
    'oauth2.googleapis.com',
  ];
  expect(bundleFaults(sources, code)).toEqual([]);
  expect(bundleFaults([...sources, '/dev/index.tsx'], `${code} teacher@example.test`)).toEqual([
    'holds dev/index.tsx.',
    'holds "example.test".',
  ]);
  expect(bundleFaults([], '')).toHaveLength(2);
});

function buildModResults({ scheme = 'app.id', softInputMode = 'adjustResize', style = 'Light' } = {}) {
  const activity = {
    $: { 'android:windowSoftInputMode': softInputMode },
    'intent-filter': [{}, { data: [{ $: { 'android:scheme': scheme } }] }],
  };
  const styleString = { $: { name: 'expo_system_ui_user_interface_style' }, _: style.toLowerCase() };
  return {
    android: {
      manifest: { manifest: { application: [{ activity: [activity] }] } },
      strings: { resources: { string: [styleString] } },
    },
    ios: { infoPlist: { CFBundleURLTypes: [{ CFBundleURLSchemes: [scheme] }], UIUserInterfaceStyle: style } },
  };
}

test.each([
  [{}, []],
  [{ scheme: 'other' }, [/^Android lacks the OAuth/, /^iOS lacks the OAuth/]],
  [{ softInputMode: 'adjustPan' }, [/adjustResize/]],
  [{ style: 'Automatic' }, [/expo-system-ui/, /UIUserInterfaceStyle/]],
])('the native settings %j give the matching faults', (settings, patterns) => {
  const expected = patterns.map((pattern) => expect.stringMatching(pattern));
  expect(findSettingFaults(buildModResults(settings), 'app.id')).toEqual(expected);
});
