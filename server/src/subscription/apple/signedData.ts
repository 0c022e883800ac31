import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root also vouches for every developer's certificates. These mark the App Store's own.
export const LEAF_MARKER = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_MARKER = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, 'base64')));

// The third certificate is the sender's idea of the root, and counts for nothing.
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });

const signs = (issuer: X509Certificate, subject: X509Certificate) =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

const isMarked = (certificate: X509Certificate, marker: string) =>
  AsnConvert.parse(certificate.raw, Certificate).tbsCertificate.extensions?.some(
    ({ extnID }) => extnID === marker,
  );

const isValidAt = (certificate: X509Certificate, time: number) =>
  Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);

/** The payload of a JWS that the App Store signed. Throws for anything else. */
export async function openSignedData(jws: string, roots: X509Certificate[]): Promise<unknown> {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const root = roots.find((trusted) => signs(trusted, intermediate));
  if (!root || !signs(intermediate, leaf)) throw new Error('The chain has no trusted root.');
  if (!isMarked(leaf, LEAF_MARKER) || !isMarked(intermediate, INTERMEDIATE_MARKER)) {
    throw new Error('The chain is not the App Store’s.');
  }

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload = decodeJwt(jws);
  // A yearly receipt may outlive the certificate that signed it.
  const signedAt = z.number().parse(payload.signedDate);
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAt))) {
    throw new Error('A certificate was not valid at the time of signing.');
  }
  return payload;
}
