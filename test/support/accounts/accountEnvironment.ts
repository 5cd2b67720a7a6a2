import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createFakeApple } from '../../../dev/server/apple/fakeApple.ts';

/**
 * Returns the Apple and mail variables that the account routes require, and writes the generated
 * key and certificate that they name to outputDirectory. The server connects to neither at startup.
 */
export async function createAccountEnvironment(
  outputDirectory: string,
): Promise<Record<string, string>> {
  const { appleId, appStore } = await createFakeApple();
  const { teamId, keyId, privateKey } = appleId.clientOptions;
  const privateKeyPath = join(outputDirectory, 'AuthKey.p8');
  const rootCertificatePath = join(outputDirectory, 'root.pem');
  await writeFile(privateKeyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(rootCertificatePath, appStore.verifierOptions.rootCertificate);
  return {
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY_FILE: privateKeyPath,
    APPLE_ROOT_CERTIFICATE_FILE: rootCertificatePath,
    SMTP_URL: 'smtp://smtp.invalid',
    MAIL_SENDER: 'Poker Journal <mail@example.com>',
  };
}
