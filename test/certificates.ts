import { isIP } from 'node:net';
import { generate } from 'selfsigned';

const DNS_NAME_TYPE = 2;
const IP_ADDRESS_TYPE = 7;

/** Creates a certificate that is valid for `hosts`, each a DNS name or an IP address. */
export async function createSelfSignedCertificate(...hosts: [string, ...string[]]) {
  const pems = await generate([{ name: 'commonName', value: hosts[0] }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: hosts.map((host) =>
          isIP(host) ? { type: IP_ADDRESS_TYPE, ip: host } : { type: DNS_NAME_TYPE, value: host },
        ),
      },
    ],
  });
  return { cert: pems.cert, key: pems.private };
}
