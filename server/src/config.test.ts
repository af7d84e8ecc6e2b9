import { expect, test } from 'vitest';
import { loadConfig } from './config';

const DATABASE_URL = 'postgres://localhost/sorrel';

test('DATABASE_URL has no default', () => {
  expect(() => loadConfig({})).toThrow('DATABASE_URL');
});

test('an empty variable takes its default', () => {
  expect(loadConfig({ DATABASE_URL, RATE_LIMIT_MULTIPLIER: '' }).RATE_LIMIT_MULTIPLIER).toBe(1);
});

test('a numeric variable is converted', () => {
  expect(loadConfig({ DATABASE_URL, PORT: '8080' }).PORT).toBe(8080);
});

test.each([
  ['PORT', 'eighty'],
  ['PASSWORD_HASH_COST', '4'],
  ['DATABASE_URL', 'postgres://user:pass#word@localhost:x/sorrel'],
  ['SMTP_URL', 'smtp://user:pass/word@localhost'],
  ['TRUSTED_PROXIES', 'yes please'],
])('the error for an invalid %s names the variable', (name, value) => {
  expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

test('the error does not contain the value', () => {
  expect(() => loadConfig({ DATABASE_URL: 'mysql://user:secret@localhost' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
