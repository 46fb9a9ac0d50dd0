import { emailSchema } from '../../../core/operations/signIn';

test.each([
  [' Anna.Nowak@Example.COM\u00a0', 'anna.nowak@example.com'],
  ["o'brien+proofs@print.example", "o'brien+proofs@print.example"],
  ['r&d@print.example', 'r&d@print.example'],
  ['info@Mu\u0308ller.example', 'info@müller.example'],
  ['ａｎｎａ＠example.com', 'anna@example.com'],
])('normalizes %j to %j', (input, expected) => {
  expect(emailSchema.parse(input)).toBe(expected);
});

test.each([
  '',
  'anna@example',
  'anna@example,com',
  'anna..nowak@example.com',
  'anna@example.com, jan@example.com',
  'Anna <anna@example.com>',
  'anna@example.com\nBcc: jan@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses %j', input => {
  expect(emailSchema.safeParse(input).error.issues[0].message).toBe(
    'email-invalid',
  );
});
