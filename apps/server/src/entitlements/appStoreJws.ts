// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';

/** Marks a certificate of the Apple Worldwide Developer Relations CA. */
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';
/** Marks an App Store receipt-signing certificate. */
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';

/**
 * Returns the payload of a JWS signed by the App Store. Throws unless its x5c chain leads to
 * rootCertificate and was valid at the payload's signedDate.
 */
export async function verifyAppStoreJws(
  jws: string,
  rootCertificate: X509Certificate,
): Promise<unknown> {
  const payload = decodeJwt(jws);
  const signedDate = new Date(Number(payload.signedDate));
  if (Number.isNaN(signedDate.getTime())) throw new Error('signedDate must be a timestamp');

  const { leaf, intermediate } = parseCertificateChain(jws);
  await verifyIssuer(intermediate, rootCertificate, signedDate);
  await verifyIssuer(leaf, intermediate, signedDate);
  await compactVerify(jws, await leaf.publicKey.export(), { algorithms: ['ES256'] });
  return payload;
}

/** Parses a certificate from PEM or base64 text. */
export function parseCertificate(encoded: string): X509Certificate {
  return new X509Certificate(encoded);
}

function parseCertificateChain(jws: string): Record<'leaf' | 'intermediate', X509Certificate> {
  const { x5c = [] } = decodeProtectedHeader(jws);
  // The third entry is the sender's copy of the root, which is not trusted.
  const [encodedLeaf, encodedIntermediate] = x5c;
  if (x5c.length !== 3 || !encodedLeaf || !encodedIntermediate) {
    throw new Error(`x5c length (${x5c.length}) must be 3`);
  }

  const leaf = parseCertificate(encodedLeaf);
  const intermediate = parseCertificate(encodedIntermediate);
  if (!intermediate.getExtension(BasicConstraintsExtension)?.ca) {
    throw new Error('intermediate certificate must be a CA');
  }
  if (!intermediate.getExtension(INTERMEDIATE_EXTENSION_OID)) {
    throw new Error(`intermediate certificate lacks extension ${INTERMEDIATE_EXTENSION_OID}`);
  }
  if (!leaf.getExtension(LEAF_EXTENSION_OID)) {
    throw new Error(`leaf certificate lacks extension ${LEAF_EXTENSION_OID}`);
  }
  return { leaf, intermediate };
}

async function verifyIssuer(
  certificate: X509Certificate,
  issuer: X509Certificate,
  date: Date,
): Promise<void> {
  const isValid =
    certificate.issuer === issuer.subject &&
    (await certificate.verify({ publicKey: issuer.publicKey, date }));
  if (!isValid) {
    throw new Error(
      `certificate must be signed by "${issuer.subject}" and valid at ${date.toISOString()}`,
    );
  }
}
