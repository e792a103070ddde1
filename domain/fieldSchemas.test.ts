import { createNameSchema, createTextSchema, emailSchema, normalizeInviteCode } from './fieldSchemas';

const getFirstMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test('text is trimmed before its length is checked', () => {
  expect(createTextSchema(4).parse('  tyre  ')).toBe('tyre');
});

test('NUL and unpaired surrogates are removed, and emoji are kept', () => {
  expect(createTextSchema(20).parse('a\0b\ud83d 🚲\udeb2')).toBe('ab 🚲');
});

test('the message for overlong text gives the limit', () => {
  expect(getFirstMessage(createTextSchema(4), 'tyres')).toBe('This is too long. Use 4 characters or fewer.');
});

test('a name of only spaces and NUL is empty', () => {
  expect(getFirstMessage(createNameSchema('Enter a name.'), ' \0 ')).toBe('Enter a name.');
});

test('an empty email becomes null', () => {
  expect(emailSchema.parse(' ')).toBeNull();
});

test('an email without a domain is refused', () => {
  expect(getFirstMessage(emailSchema, 'nora@')).toMatch(/Enter an email address/);
});

test('an invite code ignores case, spaces and dashes', () => {
  expect(normalizeInviteCode(' ab cd-2345\n')).toBe('ABCD2345');
});
