import { ids } from './ids';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));

test('generates ids with expo-crypto, because Hermes has no crypto global', () => {
  expect(ids.generateId()).toBe('native-uuid');
});
