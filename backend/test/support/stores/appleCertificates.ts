import { KeyObject } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import jwt from 'jsonwebtoken';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

async function createCertificate(name: string, extensions, issuer?) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { keys, certificate };
}

/** A new certificate chain with the extensions that Apple's library requires, and a JWS signer for it. */
export async function createAppleSigner() {
  const authority = new BasicConstraintsExtension(true);
  const root = await createCertificate('Test root', [authority]);
  const intermediate = await createCertificate(
    'Test intermediate',
    [authority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'Test leaf',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const privateKey = KeyObject.from(leaf.keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return {
    privateKey,
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload) => jwt.sign(payload, privateKey, { algorithm: 'ES256', header: { x5c } }),
  };
}
