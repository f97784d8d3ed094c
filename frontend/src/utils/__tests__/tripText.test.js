import { buildTrip } from '../../services/__tests__/support/builders.js';
import { getReasonText } from '../tripText.js';

test.each([
  [{ endedBy: 'driver', cancelReason: 'passenger_unwell' }, 'Passenger is unwell'],
  [{ endedBy: 'driver', declineReason: 'shift_ending' }, 'My shift is ending'],
  [{ endedBy: 'dispatch', cancelReason: 'Clinic closed' }, 'Clinic closed'],
  [{ endedBy: 'driver' }, null],
])('gives the reason of a trip with %j as %j', (tripFields, expectedText) => {
  expect(getReasonText(buildTrip(tripFields))).toBe(expectedText);
});
