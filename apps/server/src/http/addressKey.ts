import { isIP } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the rate limit key of an address. One IPv6 subscriber holds a whole /64 network. */
export function getAddressKey(clientAddress: string): string {
  const address = clientAddress.replace(/^::ffff:(?=\d+\.)/i, '').replace(/%.*/, '');
  const ipVersion = isIP(address);
  if (ipVersion === 4) return address;
  if (ipVersion === 0) return 'invalid';

  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const prefixGroups = [...head, ...zeroGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT);
  return `${prefixGroups.map((group) => parseInt(group, 16).toString(16)).join(':')}::/64`;
}
