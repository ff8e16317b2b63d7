import appConfig from '../../../app.config';
import withBundledTextRecognition from '../../../plugins/withBundledTextRecognition';

async function applyToGradleFile(contents) {
  const { mods } = withBundledTextRecognition({ name: 'Çetele', slug: 'cetele' });
  const { modResults } = await mods.android.appBuildGradle({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

test('the app config lists the plugin', () => {
  expect(appConfig.plugins).toContain('./plugins/withBundledTextRecognition');
});

test('the plugin adds the bundled recognition model to the Android app', async () => {
  expect(await applyToGradleFile('android {}')).toContain(
    'implementation("com.google.mlkit:text-recognition:16.0.1")',
  );
});

test('applying the plugin twice adds the dependency once', async () => {
  const contents = await applyToGradleFile('android {}');
  expect(await applyToGradleFile(contents)).toBe(contents);
});
