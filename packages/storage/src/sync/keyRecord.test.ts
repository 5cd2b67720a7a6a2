import { scryptSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TEST_PASSPHRASE, TEST_SYNC_CRYPTO } from '../../../../test/support/sync/testSyncCrypto.ts';
import { deriveScryptKey, unwrapDataKey, wrapDataKey } from './keyRecord.ts';

const vaultId = { userId: 'user', generation: 'generation' };
const dataKey = new Uint8Array(32).fill(7);

async function createVault(passphrase, crypto = TEST_SYNC_CRYPTO) {
  return { ...vaultId, keyRecord: await wrapDataKey(crypto, vaultId, dataKey, { passphrase }) };
}

function unlockVault(vault, passphrase, crypto = TEST_SYNC_CRYPTO) {
  return unwrapDataKey(crypto, vault, { passphrase });
}

describe('the key record', () => {
  it('is wrapped with the key that OpenSSL derives at N = 2^17, r = 8, p = 1', async () => {
    const appCrypto = { ...TEST_SYNC_CRYPTO, deriveKey: deriveScryptKey };
    const opensslCrypto = {
      ...TEST_SYNC_CRYPTO,
      deriveKey: async ({ passphrase }, salt) =>
        scryptSync(passphrase, salt, 32, { N: 131_072, r: 8, p: 1, maxmem: 2 ** 28 }),
    };
    const vault = await createVault(TEST_PASSPHRASE, appCrypto);
    expect(await unlockVault(vault, TEST_PASSPHRASE, opensslCrypto)).toEqual(dataKey);
  });

  it('does not unwrap with another passphrase', async () => {
    expect(await unlockVault(await createVault('pocket aces'), 'Pocket aces')).toBeNull();
  });

  it('unwraps with another Unicode encoding of the passphrase', async () => {
    const vault = await createVault('caf\u00e9 AK');
    expect(await unlockVault(vault, 'cafe\u0301 ＡＫ')).toEqual(dataKey);
  });

  it.each(['userId', 'generation'])('does not unwrap under another %s', async (key) => {
    const vault = { ...(await createVault(TEST_PASSPHRASE)), [key]: 'other' };
    expect(await unlockVault(vault, TEST_PASSPHRASE)).toBeNull();
  });
});
