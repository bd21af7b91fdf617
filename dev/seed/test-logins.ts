export const TEST_LOGINS = {
  trial: 'trial@candlewright.test',
  subscriber: 'subscriber@candlewright.test',
} as const;

export const TEST_PASSWORD = 'candlewright';
