import { buildMessage } from '../../services/__tests__/support/builders.js';
import { mergeMessages } from '../messageThread.js';

test('orders messages by instant across time zone offsets', () => {
  const later = buildMessage({ sentAt: '2027-01-04T09:01:00-06:00' });
  const earlier = buildMessage({ sentAt: '2027-01-04T15:00:00Z' });

  expect(mergeMessages([later], [earlier])).toEqual([earlier, later]);
});

test.each([
  ['sent', 'delivered', 'delivered'],
  ['delivered', 'sent', 'delivered'],
  ['sent', 'queued', 'sent'],
])('merges a %s and a %s copy into one %s message', (firstState, secondState, expectedState) => {
  const message = buildMessage({ state: firstState });

  expect(mergeMessages([message], [{ ...message, state: secondState }])).toMatchObject([
    { state: expectedState },
  ]);
});
