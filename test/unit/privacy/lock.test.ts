import { createLock } from '@/features/privacy/lock';
import { onErrand } from '@/lib/device/backup/errands';
import { testServices } from '../../support/backup/services';

let settings, phone, lock;

function leaveFor(seconds) {
  lock.onAppState('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
}
function comeBack() {
  lock.onAppState('active');
  return lock.state.get();
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ settings } = await testServices({ appLock: true }));
  phone = { isSet: async () => true, verify: async () => true };
  lock = createLock(settings, phone);
});
afterEach(() => jest.useRealTimers());

test('the app starts locked, and neither a failed check nor a short absence opens it', async () => {
  phone.verify = async () => false;
  expect(await lock.unlock('')).toBe('refused');
  leaveFor(1);
  expect(comeBack()).toBe('locked');
});

test.each([
  [29, 'open'],
  [30, 'locked'],
  [-3600, 'locked'],
])('it is covered while away, and after %i seconds is %s', async (seconds, state) => {
  await lock.unlock('');
  leaveFor(seconds);
  expect(lock.state.get()).toBe('covered');
  expect(comeBack()).toBe(state);
});

test.each([
  [200, 'open'],
  [300, 'locked'],
])('after %i seconds in a picker, share sheet or sign-in it is %s', async (seconds, state) => {
  await lock.unlock('');
  await onErrand(async () => leaveFor(seconds));
  expect(comeBack()).toBe(state);
});

test("Android's passcode screen does not lock the app again", async () => {
  phone.verify = async () => (leaveFor(120), true);
  await lock.unlock('');
  expect(comeBack()).toBe('open');
});

test('a phone whose own lock was removed lets its owner in, from then on', async () => {
  Object.assign(phone, { isSet: async () => false, verify: async () => false });
  expect(await lock.unlock('')).toBe('lifted');
  leaveFor(3600);
  expect([lock.state.get(), comeBack(), settings.get().appLock]).toEqual(['open', 'open', false]);
});
