import fc from 'fast-check';
import { getVisibleSpan, isInSpan, mapSpan, widenSpan } from '@/components/grid/spans';
import { times } from '../../support/classSeed';

const axisArbitrary = fc.record({
  itemCount: fc.integer({ min: 1, max: 200 }),
  itemSize: fc.integer({ min: 40, max: 180 }),
  viewportSize: fc.integer({ min: 150, max: 1200 }),
  leadSize: fc.constantFrom(0, 132),
});

const getMaxOffset = ({ itemCount, itemSize, viewportSize, leadSize }) =>
  Math.max(0, leadSize + itemCount * itemSize - viewportSize);

test('the visible span has exactly the items that overlap the viewport', () => {
  fc.assert(
    fc.property(axisArbitrary, fc.nat(), (axis, seed) => {
      const offset = seed % (getMaxOffset(axis) + 1);
      const indexes = times(axis.itemCount, (index) => index);
      const overlappingIndexes = indexes.filter((index) => {
        const start = axis.leadSize + index * axis.itemSize;
        return start < offset + axis.viewportSize && start + axis.itemSize > offset;
      });
      const span = getVisibleSpan(axis, offset);
      expect(indexes.filter((index) => isInSpan(index, span))).toEqual(overlappingIndexes);
    }),
  );
});

test('an offset beyond either end shows the items at that end', () => {
  fc.assert(
    fc.property(axisArbitrary, fc.nat(), (axis, excess) => {
      const maxOffset = getMaxOffset(axis);
      expect(getVisibleSpan(axis, -excess)).toEqual(getVisibleSpan(axis, 0));
      expect(getVisibleSpan(axis, maxOffset + excess)).toEqual(getVisibleSpan(axis, maxOffset));
    }),
  );
});

test('a widened span stays within the items', () => {
  expect(widenSpan({ first: 2, end: 8 }, 4, 10)).toEqual({ first: 0, end: 10 });
});

test('mapSpan passes each item with its index in the whole list', () => {
  expect(mapSpan([...'abcd'], { first: 1, end: 3 }, (item, index) => item + index)).toEqual(['b1', 'c2']);
});
