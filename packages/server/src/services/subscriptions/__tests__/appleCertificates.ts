import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jsonwebtoken from 'jsonwebtoken';
import jsrsasign from 'jsrsasign';

// The marker extensions that Apple's library requires.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

interface Certificate {
  name: string;
  privateKey: string;
  der: Buffer;
}

/** Without `issuer`, the certificate is self-signed. */
function createCertificate(
  name: string,
  extensions: { extname: string }[],
  issuer?: Certificate
): Certificate {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return {
    name,
    privateKey,
    der: new X509Certificate(certificate.getPEM()).raw,
  };
}

function createMarkerExtension(oid: string) {
  return { extname: oid, extn: { null: '' } };
}

/** Returns a chain with the structure of Apple's signing chain, under a root of its own. */
export function createCertificateChain() {
  const root = createCertificate('Root', [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate(
    'Intermediate',
    [AUTHORITY_EXTENSION, createMarkerExtension(INTERMEDIATE_OID)],
    root
  );
  const leaf = createCertificate(
    'Leaf',
    [createMarkerExtension(LEAF_OID)],
    intermediate
  );
  return { leaf, intermediate, root };
}

export function signPayload(
  payload: object,
  { leaf, intermediate, root }: ReturnType<typeof createCertificateChain>
): string {
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString('base64')
  );
  return jsonwebtoken.sign(payload, leaf.privateKey, {
    algorithm: 'ES256',
    header: { alg: 'ES256', x5c },
  });
}
