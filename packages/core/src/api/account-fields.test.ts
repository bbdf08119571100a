import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  displayNameSchema,
  emailedCodeSchema,
  emailSchema,
  householdNameSchema,
  inviteCodeSchema,
} from './account-fields';

test.each([
  [' Owner+Cat@Example.COM\u00a0', emailSchema, 'owner+cat@example.com'],
  ['\ufeffowner＠example.com\r\n', emailSchema, 'owner@example.com'],
  ['o’owner@example.com', emailSchema, "o'owner@example.com"],
  ['000 123', emailedCodeSchema, '000123'],
  ['\u200b０００–１２３\n', emailedCodeSchema, '000123'],
  ['k7m-2pq ', inviteCodeSchema, 'K7M2PQ'],
  [' The\tBurrow\0\ud83d', householdNameSchema, 'The Burrow'],
  ['Cafe\u0301 🐕‍🦺', displayNameSchema, 'Café 🐕‍🦺'],
])('%j is read as it was meant', (typed, schema, clean) => {
  expect(schema.parse(typed)).toBe(clean);
});

test.each([
  ['', emailSchema, 'Enter your email address.'],
  ['owner@example', emailSchema, 'Enter one email address, such as name@example.com.'],
  ['12345', emailedCodeSchema, 'Enter the 6 digits from the email.'],
  ['K7M2PQ9', inviteCodeSchema, 'An invite code has 6 letters and digits.'],
  [' \n', householdNameSchema, 'Enter a name for your household.'],
  ['\u200b', displayNameSchema, 'Enter your name.'],
])('%j is refused with its cause', (typed, schema, message) => {
  expect(schema.safeParse(typed).error?.issues[0].message).toBe(message);
});

test('what a form has accepted, the server accepts unchanged', () => {
  const schemas = [emailSchema, emailedCodeSchema, inviteCodeSchema, householdNameSchema];
  const typing = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.emailAddress(),
    fc.stringMatching(/^[0-9a ]{6,8}$/),
  );
  fc.assert(
    fc.property(typing, (typed) => {
      for (const schema of schemas) {
        const { data } = schema.safeParse(typed);
        if (data !== undefined) expect(schema.parse(data)).toBe(data);
      }
    }),
  );
});
