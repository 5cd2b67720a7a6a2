// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import {
  INTERMEDIATE_EXTENSION_OID,
  LEAF_EXTENSION_OID,
} from '@poker-journal/server/entitlements/appStoreJws';
import { SignJWT } from 'jose';

const ASN1_NULL = new Uint8Array([0x05, 0x00]);
const VALIDITY_MS = 10 * 365 * 24 * 60 * 60 * 1000;

export interface CertificateChain {
  /** PEM. */
  rootCertificate: string;
  /** Leaf, intermediate and root, as base64 DER. */
  x5c: string[];
  signPayload(payload: object, x5c?: string[]): Promise<string>;
}

/** Each option makes the chain differ from Apple's in one way. */
export interface CertificateChainOptions {
  isIntermediateCa?: boolean;
  intermediateOid?: string;
  leafOid?: string;
  leafNotAfter?: Date;
}

interface Signer {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

interface SignerOptions {
  subject: string;
  namedCurve: 'P-256' | 'P-384';
  extensions: Extension[];
  /** Omitted for a self-signed certificate. */
  issuer?: Signer;
  notAfter?: Date;
}

/** Generates a root, an intermediate and a leaf with the structure of the App Store's chain. */
export async function generateCertificateChain({
  isIntermediateCa = true,
  intermediateOid = INTERMEDIATE_EXTENSION_OID,
  leafOid = LEAF_EXTENSION_OID,
  leafNotAfter,
}: CertificateChainOptions = {}): Promise<CertificateChain> {
  const root = await generateSigner({
    subject: 'CN=Fake Root CA',
    namedCurve: 'P-384',
    extensions: [new BasicConstraintsExtension(true)],
  });
  const intermediate = await generateSigner({
    subject: 'CN=Fake Intermediate CA',
    namedCurve: 'P-384',
    extensions: [
      new BasicConstraintsExtension(isIntermediateCa),
      new Extension(intermediateOid, false, ASN1_NULL),
    ],
    issuer: root,
  });
  const leaf = await generateSigner({
    subject: 'CN=Fake App Store',
    namedCurve: 'P-256',
    extensions: [new Extension(leafOid, false, ASN1_NULL)],
    issuer: intermediate,
    notAfter: leafNotAfter,
  });

  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate.toString('pem'),
    x5c: chain,
    signPayload: (payload, x5c = chain) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

async function generateSigner(options: SignerOptions): Promise<Signer> {
  const { subject, namedCurve, extensions, issuer, notAfter } = options;
  const { publicKey, privateKey } = await crypto.subtle.generateKey(
    { name: 'ECDSA', namedCurve },
    false,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(Date.now() - VALIDITY_MS),
    notAfter: notAfter ?? new Date(Date.now() + VALIDITY_MS),
    extensions,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
  });
  return { certificate, privateKey };
}
