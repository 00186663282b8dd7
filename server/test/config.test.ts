import { parseConfig, serverConfigSchema } from '../src/config';

function parseEnvironment(environment) {
  return parseConfig(serverConfigSchema, {
    DATABASE_URL: 'postgres://database.invalid/purchases',
    PUBLIC_URL: 'https://purchases.invalid',
    ...environment,
  });
}

test.each([
  ['192.0.2.1', ['192.0.2.1']],
  ['loopback, 192.0.2.0/24,', ['loopback', '192.0.2.0/24']],
  ['2001:db8::1\n2001:db8::/32', ['2001:db8::1', '2001:db8::/32']],
])('splits TRUSTED_PROXIES %j into its entries', (value, expectedEntries) => {
  expect(parseEnvironment({ TRUSTED_PROXIES: value }).TRUSTED_PROXIES).toEqual(expectedEntries);
});

test.each([
  ['TRUSTED_PROXIES', 'loopback,proxy.invalid', 'must list IP addresses or CIDR ranges'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  ['RATE_LIMIT_PER_MINUTE', '0', 'must be a positive integer'],
])('names %s when its value is %j', (name, value, expectedMessage) => {
  expect(() => parseEnvironment({ [name]: value })).toThrow(`${name} ${expectedMessage}`);
});
