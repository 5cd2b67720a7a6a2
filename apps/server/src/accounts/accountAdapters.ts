import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createAppleIdClient, type AppleIdClient } from '../auth/appleIdClient.ts';
import { ConfigError, type AccountConfig } from '../config.ts';
import { createAppStoreVerifier, type AppStoreVerifier } from '../entitlements/appStoreVerifier.ts';
import { createSmtpMailer, type Mailer } from '../mail/mailer.ts';

export interface AccountAdapters {
  appleId: AppleIdClient;
  appStore: AppStoreVerifier;
  mailer: Mailer;
}

/** Throws a ConfigError if a key or certificate file is missing or malformed. */
export function createAccountAdapters(config: AccountConfig): AccountAdapters {
  const bundleId = config.APPLE_BUNDLE_ID;
  const rootCertificate = parseConfiguredFile(config, 'APPLE_ROOT_CERTIFICATE_FILE', (bytes) =>
    new X509Certificate(bytes).toString(),
  );
  return {
    appleId: createAppleIdClient({
      bundleId,
      teamId: config.APPLE_TEAM_ID,
      keyId: config.APPLE_KEY_ID,
      privateKey: parseConfiguredFile(config, 'APPLE_PRIVATE_KEY_FILE', createPrivateKey),
      fetch,
    }),
    appStore: createAppStoreVerifier({ bundleId, rootCertificate }),
    mailer: createSmtpMailer({ url: config.SMTP_URL, sender: config.MAIL_SENDER }),
  };
}

function parseConfiguredFile<Value>(
  config: AccountConfig,
  variableName: 'APPLE_PRIVATE_KEY_FILE' | 'APPLE_ROOT_CERTIFICATE_FILE',
  parseBytes: (bytes: Buffer) => Value,
): Value {
  const filePath = config[variableName];
  try {
    return parseBytes(readFileSync(filePath));
  } catch (error) {
    throw new ConfigError(`Cannot read ${variableName} (${filePath}): ${String(error)}`);
  }
}
