import { LIMITS } from '../constants/rules.generated';
import { createRequiredTextSchema } from './fieldSchemas';
import { getFirstName } from './text';
import type { JobStatus } from './types';

export type TextTopic = 'onMyWay' | 'waitingForParts' | 'ready';

interface TextFields {
  customerName: string;
  senderName: string;
  organizationName: string;
  bike: string;
}

const NOTE_PREFIX = 'Text sent: ';

/** A text is short enough for the note that logs it to fit MAX_NOTE_LENGTH. */
export const textBodySchema = createRequiredTextSchema(
  LIMITS.MAX_NOTE_LENGTH - NOTE_PREFIX.length,
  'Write the message first.',
);

export const formatSentTextNote = (body: string) => `${NOTE_PREFIX}${body}`;

export function getDefaultTopic(status: JobStatus): TextTopic {
  if (status === 'awaiting_parts') return 'waitingForParts';
  return status === 'ready' ? 'ready' : 'onMyWay';
}

/** Greets the customer by their whole name, which can be that of a business or start with a title. */
export function buildTextBody(topic: TextTopic, fields: TextFields): string {
  const greeting = `Hi ${fields.customerName}, it's ${getFirstName(fields.senderName)} from ${fields.organizationName}.`;
  const bike = fields.bike ? `bike (${fields.bike})` : 'bike';
  switch (topic) {
    case 'onMyWay':
      return `${greeting} I'm on my way to you now.`;
    case 'waitingForParts':
      return `${greeting} We're waiting for parts for your ${bike} and will let you know when they arrive.`;
    case 'ready':
      return `${greeting} Your ${bike} is ready.`;
  }
}
