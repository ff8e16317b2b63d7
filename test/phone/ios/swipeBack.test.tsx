import { launchApp, pressControl } from '../support/app';
import { screen } from '@testing-library/react-native';

const canSwipeBack = () => screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled !== false;

beforeEach(async () => {
  await launchApp('/import');
  await pressControl(/^Paste text/);
});

test('a step inside a route cannot be swiped away', () => {
  expect(canSwipeBack()).toBe(false);
});

test("the swipe works again on the route's first step", async () => {
  await pressControl('Back');
  expect(canSwipeBack()).toBe(true);
});
