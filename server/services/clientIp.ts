import ipaddr from 'ipaddr.js';

// Some proxies forward `203.0.113.7:51234` or `[2001:db8::7]:51234`.
const ADDRESS_WITH_PORT = /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/;

/**
 * The rate limit key for `address`: the IPv4 address, or the IPv6 /64 prefix,
 * since one subscriber can use every address in a /64.
 */
export const normalizeClientIp = (address = ''): string => {
  const host = address.replace(ADDRESS_WITH_PORT, '$1$2');
  if (!ipaddr.isValid(host)) {
    return 'unknown';
  }
  const ip = ipaddr.process(host);
  return ip instanceof ipaddr.IPv6
    ? `${new ipaddr.IPv6([...ip.parts.slice(0, 4), 0, 0, 0, 0])}/64`
    : ip.toString();
};
