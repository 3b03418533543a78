import { generate } from 'selfsigned';

const DNS_NAME_TYPE = 2;

export async function createSelfSignedCertificate(hostname: string) {
  const pems = await generate([{ name: 'commonName', value: hostname }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: DNS_NAME_TYPE, value: hostname }] }],
  });
  return { cert: pems.cert, key: pems.private };
}
