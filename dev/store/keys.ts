import 'reflect-metadata';
import { generateKeyPair, KeyObject, type webcrypto } from 'node:crypto';
import { promisify } from 'node:util';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { INTERMEDIATE_MARKER, LEAF_MARKER } from '../../server/src/subscription/apple/signedData';

export interface AppleSigner {
  /** Base64 DER: leaf, intermediate, root. */
  chain: [string, string, string];
  privateKey: string;
}

export interface StoreKeys {
  apple: AppleSigner;
  google: string;
}

interface CertificateTerms {
  isAuthority: boolean;
  marker: string | null;
  notAfter: Date;
}

interface Holder {
  name: string;
  privateKey: webcrypto.CryptoKey;
  certificate: string;
}

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

const asPem = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' }).toString();

async function certify(role: string, terms: CertificateTerms, issuer?: Holder): Promise<Holder> {
  const name = `CN=Nestwick test store ${role}`;
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ECDSA, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date('2000-01-01'),
    notAfter: terms.notAfter,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ECDSA,
    extensions: [
      new BasicConstraintsExtension(terms.isAuthority),
      ...(terms.marker ? [new Extension(terms.marker, false, ASN1_NULL)] : []),
    ],
  });
  return { name, privateKey, certificate: certificate.toString('base64') };
}

/** A chain shaped like the App Store's. Tests pass `flaws` to make one that must be refused. */
export async function createAppleSigner(
  flaws: Partial<Record<'intermediate' | 'leaf', Partial<CertificateTerms>>> = {},
): Promise<AppleSigner> {
  const authority = { isAuthority: true, marker: null, notAfter: new Date('2100-01-01') };
  const root = await certify('root', authority);
  const intermediate = await certify(
    'intermediate',
    { ...authority, marker: INTERMEDIATE_MARKER, ...flaws.intermediate },
    root,
  );
  const leaf = await certify(
    'leaf',
    { ...authority, isAuthority: false, marker: LEAF_MARKER, ...flaws.leaf },
    intermediate,
  );
  return {
    chain: [leaf.certificate, intermediate.certificate, root.certificate],
    privateKey: asPem(KeyObject.from(leaf.privateKey)),
  };
}

export async function createStoreKeys(): Promise<StoreKeys> {
  const [apple, google] = await Promise.all([
    createAppleSigner(),
    promisify(generateKeyPair)('rsa', { modulusLength: 2048 }),
  ]);
  return { apple, google: asPem(google.privateKey) };
}
