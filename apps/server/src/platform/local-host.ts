/** Loopback or a Unix socket's folder: traffic that never leaves the machine needs no TLS. */
export function isLocalHost(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1\]?|\/.*)$/i.test(host);
}
