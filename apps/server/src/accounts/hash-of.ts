import { hash } from 'node:crypto';

/** What the database keeps in place of a secret. */
export const hashOf = (secret: string): string => hash('sha256', secret, 'base64url');
