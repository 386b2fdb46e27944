import { vi } from 'vitest';

// Nearly every test adds two reps and signs one in. The hash is still Argon2, with less memory.
vi.mock('@node-rs/argon2', async (importOriginal) => {
  const { hash, verify } = await importOriginal();
  return { verify, hash: (password) => hash(password, { memoryCost: 64 }) };
});
