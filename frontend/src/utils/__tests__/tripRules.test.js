import cases from '../../../../tests/trip-rule-cases.json';
import {
  getEventErrorCode,
  getNextStatus,
  getNoShowRemainingMs,
  getTripTarget,
  getWaitDurationMs,
  getWaitMinutes,
} from '../tripRules.js';

const AT = '2027-01-04T09:00:00Z';

test.each(cases.transitions)(
  '$eventType in status $status gives $expectedStatus',
  ({ status, eventType, expectedStatus }) => {
    expect(getNextStatus(status, eventType)).toBe(expectedStatus);
  },
);

test.each(cases.waitTotals)('wait total: $name', ({ events, expectedMinutes }) => {
  expect(getWaitMinutes(events)).toBe(expectedMinutes);
});

test.each(cases.eventValidations)('validation: $name', ({ eventType, at, expectedErrorCode, ...trip }) => {
  expect(getEventErrorCode(trip, eventType, Date.parse(at))).toBe(expectedErrorCode);
});

test('counts an open wait up to nowMs', () => {
  expect(getWaitDurationMs([{ type: 'wait_start', at: AT }], Date.parse(AT) + 90_000)).toBe(90_000);
});

test('leaves out an open wait without nowMs', () => {
  expect(getWaitDurationMs([{ type: 'wait_start', at: AT }])).toBe(0);
});

test('leaves 6 minutes until no-show 4 minutes after arrival', () => {
  const trip = { noShowWaitMinutes: 10, events: [{ type: 'arrived', at: AT }] };

  expect(getNoShowRemainingMs(trip, Date.parse(AT) + 240_000)).toBe(360_000);
});

test.each([
  ['en_route_pickup', 'pickup'],
  ['arrived', 'pickup'],
  ['on_board', 'dropoff'],
])('status %s targets the %s', (status, expectedTarget) => {
  expect(getTripTarget({ status })).toBe(expectedTarget);
});
