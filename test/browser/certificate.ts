import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSelfSignedCertificate } from '../certificates';

/** Writes a loopback certificate and exports its paths to `process.env`. Returns the teardown. */
export default async function makeCertificate() {
  const directory = await mkdtemp(join(tmpdir(), 'wayload-tls-'));
  const certPath = join(directory, 'cert.pem');
  const keyPath = join(directory, 'key.pem');

  const { cert, key } = await createSelfSignedCertificate('localhost', '127.0.0.1');
  await Promise.all([writeFile(certPath, cert), writeFile(keyPath, key)]);
  Object.assign(process.env, {
    TLS_CERT_FILE: certPath,
    TLS_KEY_FILE: keyPath,
    NODE_EXTRA_CA_CERTS: certPath,
  });
  return () => rm(directory, { recursive: true });
}
