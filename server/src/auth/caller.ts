import ipaddr from 'ipaddr.js'

/** One subscriber controls a whole IPv6 prefix of this length. */
const IPV6_PREFIX_LENGTH = 56

/** The rate limit subject for an IP address: the IPv4 address, or the IPv6 prefix. */
export function getCallerNetwork(ipAddress: string): string {
  // Some proxies forward "address:port" or "[address]:port".
  const host = /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/.exec(ipAddress)
  const addressText = host?.[1] ?? host?.[2] ?? ipAddress
  if (!ipaddr.isValid(addressText)) return 'unknown'

  const address = ipaddr.process(addressText)
  if (address.kind() === 'ipv4') return address.toString()
  return ipaddr.IPv6.networkAddressFromCIDR(`${addressText}/${IPV6_PREFIX_LENGTH}`).toString()
}
