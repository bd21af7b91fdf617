import { parseInstrumentId } from '../../market';
import { findNearestContract } from '../dynamic-contract';

const CONTRACTS = [
  'MCX:GOLD:2027-04-05',
  'MCX:GOLD:2027-02-05',
  'MCX:GOLDM:2027-01-05',
  'CDS:USDINR:2027-01-27',
  'CDS:USDINR:2027-02-24',
].map(parseInstrumentId);

function findExpiry(rootId: string, exchangeTime: string) {
  const now = Date.parse(`${exchangeTime}+05:30`);
  return findNearestContract(CONTRACTS, parseInstrumentId(rootId), now)?.expiry;
}

describe('findNearestContract', () => {
  test('takes the earliest expiry of exactly that root', () => {
    expect(findExpiry('MCX:GOLD', '2027-01-01T10:00')).toBe('2027-02-05');
  });

  test('a commodity contract lasts through its expiry day', () => {
    expect(findExpiry('MCX:GOLD', '2027-02-05T23:00')).toBe('2027-02-05');
    expect(findExpiry('MCX:GOLD', '2027-02-06T00:00')).toBe('2027-04-05');
  });

  test('a currency contract expires at 12:30', () => {
    expect(findExpiry('CDS:USDINR', '2027-01-27T12:29')).toBe('2027-01-27');
    expect(findExpiry('CDS:USDINR', '2027-01-27T12:30')).toBe('2027-02-24');
  });

  test('finds nothing when every contract has expired', () => {
    expect(findExpiry('MCX:GOLDM', '2027-01-06T10:00')).toBeUndefined();
  });
});
