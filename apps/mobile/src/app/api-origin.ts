/** Returns the origin of `url`, or undefined unless its scheme is https. */
export function parseHttpsOrigin(url: string | undefined): string | undefined {
  return /^https:\/\/[^/?#]+/i.exec(url?.trim() ?? '')?.[0];
}
