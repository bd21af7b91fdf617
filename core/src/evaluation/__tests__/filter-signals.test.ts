import fc from 'fast-check';

import { COMPARATORS } from '../../conditions';
import { compareSeries } from '../comparison';
import { filterSignals } from '../filter-signals';
import { allocateSignals, combineSignals } from '../signals';

const BAR_COUNT = 22;
const ONE_PER_BAR = { minLength: BAR_COUNT, maxLength: BAR_COUNT };

const valueArbitrary = fc.constantFrom(NaN, -1, 0, 1, 1 + 1e-12, 2);
const seriesArbitrary = fc
  .oneof(fc.tuple(valueArbitrary), fc.array(valueArbitrary, ONE_PER_BAR))
  .map((values) => Float64Array.from(values));
const flagsArbitrary = fc.array(fc.constantFrom(0, 1), ONE_PER_BAR);

test.each(COMPARATORS)('filtering candidates by %s equals comparing every bar', (comparator) => {
  fc.assert(
    fc.property(flagsArbitrary, seriesArbitrary, seriesArbitrary, (flags, left, right) => {
      const candidates = allocateSignals(BAR_COUNT);
      candidates.set(flags);
      const expected = combineSignals(
        'and',
        candidates,
        compareSeries(comparator, left, right, BAR_COUNT),
      );
      expect(filterSignals(candidates, comparator, left, right)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
