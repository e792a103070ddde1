import { LIMITS } from '../constants/rules.generated';
import { buildTextBody, formatSentTextNote, getDefaultTopic, textBodySchema } from './customerTexts';

const FIELDS = {
  customerName: 'Harbor Bakery',
  senderName: 'Sam Okafor',
  organizationName: 'Lakeside Cycles',
  bike: 'Tern GSD',
};
const MAX_BODY_LENGTH = LIMITS.MAX_NOTE_LENGTH - formatSentTextNote('').length;

test.each([
  ['booked', 'onMyWay'],
  ['awaiting_parts', 'waitingForParts'],
  ['ready', 'ready'],
])('the default topic for status %s is %s', (status, expectedTopic) => {
  expect(getDefaultTopic(status)).toBe(expectedTopic);
});

test('a text names the customer, the sender, the workshop and the bike', () => {
  expect(buildTextBody('ready', FIELDS)).toBe(
    "Hi Harbor Bakery, it's Sam from Lakeside Cycles. Your bike (Tern GSD) is ready.",
  );
});

test('a text omits an empty bike description', () => {
  expect(buildTextBody('ready', { ...FIELDS, bike: '' })).toContain('Your bike is ready.');
});

test('a text whose note has exactly MAX_NOTE_LENGTH characters is valid', () => {
  expect(textBodySchema.safeParse('a'.repeat(MAX_BODY_LENGTH)).success).toBe(true);
});

test('a text whose note would exceed MAX_NOTE_LENGTH is invalid', () => {
  expect(textBodySchema.safeParse('a'.repeat(MAX_BODY_LENGTH + 1)).success).toBe(false);
});
