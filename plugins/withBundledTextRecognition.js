// expo-text-extractor uses the model that Play services downloads, so a first scan without a network can fail.
// This library has the same API and carries the model inside the app.
const { withAppBuildGradle } = require('expo/config-plugins');

const LIBRARY = 'com.google.mlkit:text-recognition:16.0.1';

module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(LIBRARY))
      gradle.modResults.contents += `\ndependencies {\n    implementation("${LIBRARY}")\n}\n`;
    return gradle;
  });
