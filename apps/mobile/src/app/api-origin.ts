/** The origin of a production API address. One that isn't encrypted is refused. */
export function secureOriginOf(address: string | undefined): string {
  const origin = /^https:\/\/[^/]+/i.exec(address?.trim() ?? '')?.[0];
  if (!origin)
    throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of a Wayload server.');
  return origin;
}
