import type pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { isLocalHost } from './local-host';

export function parseDatabaseUrl(url: string): pg.PoolConfig {
  const { ssl, ...config } = parseIntoClientConfig(url);
  const host = config.host || 'localhost';
  if (isLocalHost(host)) return { ...config, host, ssl };

  // The URL may name certificate files, but cannot disable verification.
  const { ca, cert, key } = typeof ssl === 'object' ? ssl : {};
  return { ...config, host, ssl: { host, ca, cert, key, rejectUnauthorized: true } };
}
