import { getLinkState } from '../broker-status';

describe('getLinkState', () => {
  test('is none without a document', () => {
    expect(getLinkState(null, 0)).toBe('none');
  });

  test('is linked until the expiry time, and expired from then', () => {
    expect(getLinkState({ status: 'linked', expiresAt: 1000 }, 999)).toBe('linked');
    expect(getLinkState({ status: 'linked', expiresAt: 1000 }, 1000)).toBe('expired');
  });

  test('is expired when the broker has ended the session early', () => {
    expect(getLinkState({ status: 'expired', expiresAt: 1000 }, 0)).toBe('expired');
  });
});
