import { formatShiftDuration } from '../formatShift.js';

test('gives the duration between the displayed start and end minutes', () => {
  const shift = { startedAt: '2027-01-04T13:26:50Z', endedAt: '2027-01-04T13:53:10Z' };

  expect(formatShiftDuration(shift)).toBe('27\u00A0min');
});
