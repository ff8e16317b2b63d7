import { emitDeviceEvent, launchApp, pressControl, queryDialogs, WINDOW } from './support/app';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { buildCellName, buildHref, inspectEveryRoute, seedSchool } from './support/school';

// Larger than any spacing in the theme, so that ordinary padding cannot satisfy a test.
const INSETS = { top: 110, right: 120, bottom: 130, left: 140 };
const KEYBOARD_HEIGHT = 336;
const PADDING_PROPS = {
  top: 'paddingTop',
  right: 'paddingRight',
  bottom: 'paddingBottom',
  left: 'paddingLeft',
};

/** The total padding that an element's ancestors put on one edge. Jest computes no layout. */
function sumAncestorPadding(element, edge) {
  let padding = 0;
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent)
    if (typeof ancestor.type === 'string')
      padding += StyleSheet.flatten(ancestor.props.style)?.[PADDING_PROPS[edge]] ?? 0;
  return padding;
}

/** The labels of the visible controls and fields that are not padded by `insets`. */
function listCoveredLabels(insets) {
  return screen
    .getAllByLabelText(/./)
    .filter((element) => Object.keys(insets).some((edge) => sumAncestorPadding(element, edge) < insets[edge]))
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

async function setSafeAreaInsets(insets) {
  const nativeEvent = { insets, frame: { x: 0, y: 0, ...WINDOW } };
  await fireEventAsync(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', { nativeEvent });
}

async function showKeyboard() {
  const container = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  await fireEventAsync(container, 'layout', {
    persist: () => {},
    nativeEvent: { layout: { x: 0, y: 0, ...WINDOW } },
  });
  const endCoordinates = { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  if (Platform.OS === 'ios') await emitDeviceEvent('keyboardWillShow', { endCoordinates });
  await emitDeviceEvent('keyboardDidShow', { endCoordinates });
}

beforeEach(() => seedSchool());

describe('safe areas', () => {
  test('the controls of every screen are inset on all four edges', async () => {
    await launchApp();
    await setSafeAreaInsets(INSETS);
    const coveredByRoute = await inspectEveryRoute(() => listCoveredLabels(INSETS));
    expect(Object.entries(coveredByRoute).filter(([, labels]) => labels.length > 0)).toEqual([]);
  });

  test('a dialog clears the status bar and the home bar', async () => {
    await launchApp(buildHref('/student/[studentId]'));
    await setSafeAreaInsets(INSETS);
    await pressControl('Add note');
    expect(listCoveredLabels({ top: INSETS.top, bottom: INSETS.bottom })).toEqual([]);
  });
});

test.each([
  ['page', 'Edit class'],
  ['dialog', 'Add student'],
])('the keyboard covers no field or button of a %s', async (_kind, buttonName) => {
  await launchApp(buildHref('/class/[classId]/students'));
  await pressControl(buttonName);
  expect(listCoveredLabels({ bottom: KEYBOARD_HEIGHT })).toContain('Save');

  await showKeyboard();
  expect(listCoveredLabels({ bottom: KEYBOARD_HEIGHT })).toEqual([]);
});

describe('a dialog opened from another dialog', () => {
  const listDialogTitles = () => queryDialogs().map(({ props }) => props['aria-label']);

  beforeEach(async () => {
    await launchApp(buildHref('/class/[classId]/assess'));
    await pressControl(/^Scale: /);
    await pressControl(/^Performance task/);
  });

  test('is the only one shown', () => {
    expect(listDialogTitles()).toEqual([expect.stringMatching(/^Performance task/)]);
  });

  test('hides the screen beneath it from screen readers', () => {
    expect(screen.queryByLabelText(buildCellName(3))).not.toBeOnTheScreen();
  });

  test('returns to the first when it closes', async () => {
    await pressControl('Cancel');
    expect(listDialogTitles()).toEqual(['Choose a scale']);
  });
});

test('a mark plays one light haptic tick', async () => {
  await launchApp(buildHref('/class/[classId]/assess'));
  await pressControl(buildCellName(3));

  expect(selectionAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[]] : []);
  expect(performAndroidHapticsAsync.mock.calls).toEqual(Platform.OS === 'android' ? [['clock-tick']] : []);
});
