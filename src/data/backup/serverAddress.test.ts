import { parseServerAddress } from './serverAddress';

test.each([
  [' Backup.Example.org ', 'https://backup.example.org'],
  ['https://example.org:8443/maps/', 'https://example.org:8443/maps'],
  ['http://localhost:3000/', 'http://localhost:3000'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
])('%s is read as %s', (typed, address) => {
  expect(parseServerAddress(typed)).toBe(address);
});

test.each([
  ['http://example.org', 'insecureAddress'],
  ['http://192.168.1.20.example.org', 'insecureAddress'],
  ['ftp://example.org', 'badAddress'],
  ['https://me:pw@example.org', 'badAddress'],
  ['https://example.org/?x=1', 'badAddress'],
  ['my server', 'badAddress'],
  ['https://', 'badAddress'],
])('%s is refused as %s', (typed, code) => {
  expect(() => parseServerAddress(typed)).toThrow(
    expect.objectContaining({ code: `backup:${code}` }),
  );
});
