/** `unknown`: the messaging app opened and reported nothing, as it always does on Android. */
export type TextResult = 'sent' | 'cancelled' | 'unknown' | 'failed';

export interface MessagingService {
  canSendTexts(): Promise<boolean>;
  /** Opens the phone's messaging app with a draft, and resolves when the user returns. */
  composeText(phone: string, body: string): Promise<TextResult>;
}
