import { readSettings } from '../config/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://knotyard@db.example/knotyard',
  PUBLIC_URL: 'https://knotyard.example/',
  APP_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Knotyard <hello@knotyard.example>',
};

it('trusts no proxy and has no operator unless told to', () => {
  expect(readSettings(REQUIRED)).toMatchObject({
    PUBLIC_URL: 'https://knotyard.example',
    TRUST_PROXY: 0,
    OPERATOR_EMAILS: [],
  });
});

it('reads operators however they are spaced or capitalised', () => {
  const OPERATOR_EMAILS = ' Ada@Example.com , bo@example.com,';

  expect(
    readSettings({ ...REQUIRED, OPERATOR_EMAILS }).OPERATOR_EMAILS,
  ).toEqual(['ada@example.com', 'bo@example.com']);
});

it.each(Object.keys(REQUIRED))('names %s when it is missing', name => {
  expect(() => readSettings({ ...REQUIRED, [name]: '' })).toThrow(
    `${name}: is missing`,
  );
});

it.each([
  ['PUBLIC_URL', 'http://knotyard.example'],
  ['PUBLIC_URL', 'knotyard'],
  ['APP_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['IDENTITY_PROVIDERS', '{'],
  ['BILLING_SOURCES', '[{"id":"till"}]'],
])('names %s when it is %s', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(
    `Setting ${name}`,
  );
});
