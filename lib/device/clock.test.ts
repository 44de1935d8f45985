import { clock } from './clock';

afterEach(() => jest.useRealTimers());

test('returns the current system time', () => {
  const now = new Date('2027-01-31T23:59:00');
  jest.useFakeTimers({ now });

  expect(clock.getNow()).toEqual(now);
});
