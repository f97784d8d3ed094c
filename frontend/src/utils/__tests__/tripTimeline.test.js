import { buildTrip } from '../../services/__tests__/support/builders.js';
import { buildTimeline } from '../tripTimeline.js';

const buildEvents = (...types) => types.map((type) => ({ id: type, type }));

test.each([
  [
    'the events of the driver',
    { status: 'no_show', endedBy: 'driver', events: buildEvents('accepted', 'arrived', 'no_show') },
    ['Accepted', 'Arrived at pickup', 'Passenger no-show'],
  ],
  [
    'a cancellation by dispatch',
    { status: 'cancelled', endedBy: 'dispatch', events: buildEvents('accepted') },
    ['Accepted', 'Cancelled by dispatch'],
  ],
  ['an open offer', { status: 'offered' }, ['Offered']],
  ['a declined offer', { status: 'declined' }, ['Offered', 'Declined']],
  ['a withdrawn offer', { status: 'expired', endedBy: 'dispatch' }, ['Offered', 'Withdrawn']],
])('lists %s', (_name, tripFields, expectedLabels) => {
  expect(buildTimeline(buildTrip(tripFields)).map((entry) => entry.label)).toEqual(expectedLabels);
});

test('dates an expiry at offerExpiresAt', () => {
  const offer = buildTrip({ status: 'expired' });

  expect(buildTimeline(offer).at(-1).at).toBe(offer.offerExpiresAt);
});
