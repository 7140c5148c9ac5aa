import ipaddr from 'ipaddr.js';

// One subscriber holds a whole /64, which is four groups of an IPv6 address.
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the part of `ip` that identifies one client for rate limits. */
export function getClientAddress(ip = ''): string {
  if (!ip.includes(':') || !ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
