import ipaddr from 'ipaddr.js';

/** What a limit counts a caller by. One IPv6 line has a whole /64 to choose addresses from. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6(address.parts.fill(0, 4)).toString()}/64`;
}
