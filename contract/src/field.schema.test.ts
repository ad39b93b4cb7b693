import { afterEach, expect, test, vi } from 'vitest';
import { email } from './field.schema';

afterEach(() => {
  vi.restoreAllMocks();
});

test('email lowercases "I" to "i" when the default locale is Turkish', () => {
  const { toLocaleLowerCase } = String.prototype;
  vi.spyOn(String.prototype, 'toLocaleLowerCase').mockImplementation(function (
    this: string,
  ) {
    return toLocaleLowerCase.call(this, 'tr');
  });

  expect(email.validate('Ian@example.test')).toEqual({
    value: 'ian@example.test',
  });
});
