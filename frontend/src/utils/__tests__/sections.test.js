import { buildSectionRows } from '../sections.js';

test('marks the first and the last row of each section', () => {
  expect(buildSectionRows([1.1, 1.2, 2.1], Math.floor)).toEqual([
    { item: 1.1, isFirst: true, isLast: false },
    { item: 1.2, isFirst: false, isLast: true },
    { item: 2.1, isFirst: true, isLast: true },
  ]);
});
