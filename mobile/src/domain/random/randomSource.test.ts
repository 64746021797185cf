import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { createRandomSource } from './randomSource';

it('repeats its values for the same seed', () => {
  const [first, second] = times(2, () => createRandomSource(7).shuffleItems(range(20)));

  expect(first).toEqual(second);
});

it('draws every integer between the inclusive bounds and no other', () => {
  const random = createRandomSource(1);

  expect(new Set(times(100, () => random.nextInteger(2, 5)))).toEqual(new Set([2, 3, 4, 5]));
});

it('shuffles into a permutation of the items', () => {
  fc.assert(
    fc.property(fc.integer(), fc.array(fc.nat()), (seed, items) => {
      expect(sortBy(createRandomSource(seed).shuffleItems(items))).toEqual(sortBy(items));
    }),
    { seed: 1 },
  );
});

it('throws when picking from an empty array', () => {
  expect(() => createRandomSource(1).pickItem([])).toThrow(RangeError);
});
