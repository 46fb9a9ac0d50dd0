export interface Sms {
  /** `phoneNumber` is in E.164 format. */
  sendText(phoneNumber: string, text: string): Promise<void>;
}
