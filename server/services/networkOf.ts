import ipaddr from 'ipaddr.js';

// Some proxies forward `203.0.113.7:51234` or `[2001:db8::7]:51234`.
const WITH_PORT = /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/;

/** What counts as one address in a limit. An IPv6 home has a whole /64. */
export const networkOf = (address = ''): string => {
  const bare = address.replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(bare)) {
    return 'unknown';
  }
  const ip = ipaddr.process(bare);
  return ip instanceof ipaddr.IPv6
    ? `${new ipaddr.IPv6([...ip.parts.slice(0, 4), 0, 0, 0, 0])}/64`
    : ip.toString();
};
