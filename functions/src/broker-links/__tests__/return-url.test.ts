import { isAllowedReturnUrl } from '../return-url';

const PREFIXES = ['candlewright://', 'https://app.example', 'http://localhost:8081/app/'];

describe('isAllowedReturnUrl', () => {
  test.each([
    'candlewright://broker-return',
    'candlewright:///broker-return',
    'https://app.example/broker-return?from=ticket',
    'http://localhost:8081/app/broker-return',
  ])('allows %s', (returnUrl) => {
    expect(isAllowedReturnUrl(returnUrl, PREFIXES)).toBe(true);
  });

  test.each([
    '',
    'https://other.test/?next=candlewright://',
    'https://app.example.other.test/',
    'https://app.example@other.test/',
    'http://localhost:8081/app/../other',
    'candlewrightx://broker-return',
  ])('refuses "%s"', (returnUrl) => {
    expect(isAllowedReturnUrl(returnUrl, PREFIXES)).toBe(false);
  });
});
