import { openSettings } from '@/lib/settings';
import { testDatabase } from '../database';

/** The app's services in memory. `restart` gives those of the same phone after the app was killed. */
export async function testServices(initial = {}, devices = {}) {
  const stored = new Map([['settings', JSON.stringify(initial)]]);
  const storage = {
    getItem: async (key) => stored.get(key),
    setItem: jest.fn(async (key, value) => void stored.set(key, value)),
  };
  const keychain = new Map();
  const secrets = {
    get: async (key) => keychain.get(key) ?? null,
    set: async (key, value) => void keychain.set(key, value),
    remove: async (key) => void keychain.delete(key),
  };
  const database = await testDatabase();
  const restart = async () => ({
    database,
    devices: { secrets, ...devices },
    settings: await openSettings(storage),
    storage,
    keychain,
    restart,
  });
  return restart();
}
