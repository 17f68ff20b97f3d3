import { chooseHost, readEnvironment } from './settings';

const mail = { SMTP_URL: 'smtps://mail.example', PUBLIC_URL: 'https://maps.example' };

it('needs no settings, and treats an empty one as unset', () => {
  const options = readEnvironment({ PORT: '', SMTP_URL: '' });
  expect(options).toMatchObject({ port: 8787, dataDir: 'data', smtpUrl: undefined });
  expect(chooseHost(options)).toBe('127.0.0.1');
});

it.each(Object.entries({ PORT: 'web', QUOTA_MB: '-1', PUBLIC_URL: 'maps', SMTP_URL: 'http://a' }))(
  'names %s when it is %s',
  (name, value) => expect(() => readEnvironment({ [name]: value })).toThrow(name),
);

it.each(['0.0.0.0', '::', '192.0.2.1', '127.example.com'])(
  'listens on %s only with both a mail server and a public address',
  (HOST) => {
    for (const some of [{}, { SMTP_URL: mail.SMTP_URL }, { PUBLIC_URL: mail.PUBLIC_URL }]) {
      expect(() => chooseHost(readEnvironment({ HOST, ...some }))).toThrow('not loopback');
    }
    expect(chooseHost(readEnvironment({ HOST, ...mail }))).toBe(HOST);
  },
);
