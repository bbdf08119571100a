import { generateKeyPairSync } from 'node:crypto';
import jsrsasign from 'jsrsasign';

interface Certificate {
  name: string;
  cert: string;
  key: string;
}

interface CertificateOptions {
  issuer?: Certificate;
  authority?: boolean;
  /** The id of an empty extension. */
  mark?: string;
}

/** A certificate and its key, in PEM form. With no issuer, it signs itself. */
export function issueCertificate(
  name: string,
  { issuer, authority = false, mark }: CertificateOptions = {},
): Certificate {
  const { publicKey, privateKey: key } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const cert = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: publicKey,
    ext: [
      { extname: 'basicConstraints', cA: authority },
      ...(mark ? [{ extname: mark, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.key ?? key,
  }).getPEM();
  return { name, cert, key };
}
