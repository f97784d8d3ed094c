import { formatChangedValues, formatChangeSummary } from '../tripChangeText.js';

test.each([
  [['notes'], 'Dispatch changed the notes'],
  [['pickup', 'notes'], 'Dispatch changed the pickup address and notes'],
  [['pickup', 'scheduledPickupAt', 'notes'], 'Dispatch changed the pickup address, pickup time and notes'],
])('summarizes the changed fields %j', (fieldNames, expectedText) => {
  expect(formatChangeSummary(fieldNames)).toBe(expectedText);
});

test.each([
  [{ scheduledPickupAt: '2027-01-04T15:40:00Z' }, 'Pickup time: 10:40\u00A0AM'],
  [{ appointmentAt: null }, 'Appointment: none'],
  [{ notes: 'Ring twice' }, ''],
])('formats the changed value %j as "%s"', (trip, expectedText) => {
  expect(formatChangedValues(Object.keys(trip), trip, 'America/Jamaica')).toBe(expectedText);
});
