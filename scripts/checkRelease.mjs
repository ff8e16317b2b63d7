// Exports the Android and iOS bundles, then checks them and the native configuration. Needs no platform SDK.
import { execFileSync, execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { androidFaults, bundleFaults, findSettingFaults, iosFaults } from './releaseRules.js';

const OUTPUT = 'dist';

const read = (...parts) => readFileSync(path.join(...parts), 'utf8');
const expo = (args, stdio) =>
  execFileSync(process.execPath, ['scripts/expo.mjs', '.', ...args.split(' ')], { stdio });
const autolinking = (command) =>
  JSON.parse(execSync(`expo-modules-autolinking ${command} --platform android --json`));

/** The release manifests of the libraries that a build links. Gradle merges them into the app's. */
function libraryManifests() {
  const projects = [
    ...autolinking('resolve').modules.flatMap((module) => module.projects ?? []),
    ...Object.values(autolinking('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
    { sourceDir: 'node_modules/react-native/ReactAndroid' },
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main'))
    .filter(existsSync)
    .flatMap((folder) =>
      readdirSync(folder)
        .filter((name) => /^AndroidManifest.*\.xml$/.test(name))
        .map((name) => read(folder, name)),
    );
}

function configurationFaults() {
  const config = JSON.parse(expo('config --type introspect --json', 'pipe'));
  const { android, ios } = config._internal.modResults;
  const texts = Object.fromEntries(
    Object.entries(config.locales).map(([language, file]) => [language, JSON.parse(read(file)).ios]),
  );
  return [
    ...androidFaults(android.manifest.manifest, libraryManifests()),
    ...iosFaults(ios, texts),
    ...findSettingFaults({ android, ios }, config.android.package),
  ];
}

function exportFaults() {
  expo(`export --platform android --platform ios --source-maps --output-dir ${OUTPUT}`, [
    'ignore',
    'ignore',
    'inherit',
  ]);
  const { fileMetadata } = JSON.parse(read(OUTPUT, 'metadata.json'));
  return ['android', 'ios'].flatMap((platform) => {
    const { bundle } = fileMetadata[platform];
    const { sources } = JSON.parse(read(OUTPUT, `${bundle}.map`));
    return bundleFaults(sources, read(OUTPUT, bundle)).map((fault) => `The ${platform} bundle ${fault}`);
  });
}

const faults = [...configurationFaults(), ...exportFaults()];
console.log(faults.join('\n') || 'The release bundles and the native configuration are in order.');
process.exitCode = faults.length ? 1 : 0;
