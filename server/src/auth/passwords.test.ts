import { hash } from '@node-rs/argon2';
import { expect, test, vi } from 'vitest';

import { hashPassword, verifyPassword } from './passwords';

vi.mock('@node-rs/argon2', { spy: true });

test('an unknown account costs the same hash as a stored password', async () => {
  await hashPassword('correct horse');

  expect(await verifyPassword(undefined, 'correct horse')).toBe(false);
  const [storedPasswordCall, unknownAccountCall] = vi.mocked(hash).mock.calls;
  expect(unknownAccountCall).toEqual(storedPasswordCall);
});
