import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;
/** Some proxies add the client's port, which differs for every connection. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/**
 * Returns the key under which rate limits count a caller. One IPv6 subscriber can use any address
 * of a /64 network, so the whole network has one key.
 */
export function normalizeClientAddress(reportedAddress = ''): string {
  const address = reportedAddress.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(address)) return '';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}
