import type {
  EmailCodeRepository,
  MailedCode,
  ResetCodeRepository,
} from '@smidgen/api/src/db/repositories';
import { accountIn, type Memory } from './memory';

function addTry(code: MailedCode | undefined): Promise<MailedCode | undefined> {
  if (code) code.tries += 1;
  return Promise.resolve(code && { ...code });
}

export function memoryResetCodes(memory: Memory): ResetCodeRepository {
  return {
    put(accountId, code) {
      accountIn(memory, accountId).resetCode = code;
      return Promise.resolve();
    },
    countTry: (accountId) => addTry(accountIn(memory, accountId).resetCode),
  };
}

export function memoryEmailCodes(memory: Memory): EmailCodeRepository {
  return {
    put(accountId, _email, code) {
      accountIn(memory, accountId).emailCode = code;
      return Promise.resolve();
    },
    countTry: (accountId) => addTry(accountIn(memory, accountId).emailCode),
  };
}
