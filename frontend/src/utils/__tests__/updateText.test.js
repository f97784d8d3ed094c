import { getUpdateTitle } from '../updateText.js';

test.each([
  [{ type: 'trip_event', eventType: 'arrived' }, 'Trip: Arrived at pickup'],
  [{ type: 'fixes', count: 12 }, '12 location updates'],
  [{ type: 'shift_end' }, 'Shift ended'],
])('gives %j the title "%s"', (update, expectedTitle) => {
  expect(getUpdateTitle(update)).toBe(expectedTitle);
});
