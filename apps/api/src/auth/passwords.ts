import { hash, verify, type Options } from '@node-rs/argon2';

export interface PasswordHasher {
  hash(password: string): Promise<string>;
  /** With no stored hash it is false, and takes as long, so that timing reveals no account. */
  matches(password: string, storedHash: string | null | undefined): Promise<boolean>;
}

const ARGON2ID_COST: Options = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function createPasswordHasher(cost: Options = ARGON2ID_COST): PasswordHasher {
  // Keyboards differ in how they encode an accented letter.
  const normalize = (password: string): string => password.normalize('NFKC');

  return {
    hash: (password) => hash(normalize(password), cost),
    async matches(password, storedHash) {
      if (storedHash) return verify(storedHash, normalize(password));
      await hash(normalize(password), cost);
      return false;
    },
  };
}
