const HEAVY_MODULES = [
  'xlsx',
  'mammoth',
  'docx',
  '@/generated/pdfPage.json',
  'react-native-gifted-charts',
  'react-native-svg',
  'react-native-sortables',
];

// A mock's factory runs when the module is first required, so the app is required after the mocks are set.
const evaluatedModules = [];
for (const name of HEAVY_MODULES)
  jest.doMock(name, () => {
    evaluatedModules.push(name);
    return { BarChart: () => null, LineChart: () => null };
  });
const { launchApp, navigateTo } = require('../support/app');
const { buildHref, seedSchool } = require('../support/school');

test('no spreadsheet, Word, PDF or chart library is evaluated until a screen needs it', async () => {
  await seedSchool();
  await launchApp(buildHref('/class/[classId]/assess'));
  expect(evaluatedModules).toEqual([]);

  await navigateTo('/overall');
  expect(evaluatedModules).toEqual(['react-native-gifted-charts']);
});
