import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { sign } from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

type Identity = ReturnType<typeof createIdentity>;

export function createIdentity(commonName: string) {
  const keys = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { ...keys, name: { str: `/CN=${commonName}` } };
}

function createMarkerExtension(oid: string) {
  return { extname: oid, extn: { null: '' } };
}

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: { extname: string }[],
  notAfter = '491231000000Z',
) {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: subject.name,
    issuer: issuer.name,
    notbefore: '200101000000Z',
    notafter: notAfter,
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** A three-certificate chain with the structure of the App Store's. */
export function createAppleSigner({
  leafOid = LEAF_OID,
  leafNotAfter,
}: { leafOid?: string; leafNotAfter?: string } = {}) {
  const root = createIdentity('Test root');
  const intermediate = createIdentity('Test intermediate');
  const leaf = createIdentity('Test leaf');
  const rootCertificate = issueCertificate(root, root, [CA_EXTENSION]);
  const x5c = [
    issueCertificate(
      leaf,
      intermediate,
      [createMarkerExtension(leafOid)],
      leafNotAfter,
    ),
    issueCertificate(intermediate, root, [
      CA_EXTENSION,
      createMarkerExtension(INTERMEDIATE_OID),
    ]),
    rootCertificate,
  ].map(certificate => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload: (payload: object) =>
      sign({ signedDate: Date.now(), ...payload }, leaf.privateKey, {
        algorithm: 'ES256',
        header: { alg: 'ES256', x5c },
      }),
  };
}
