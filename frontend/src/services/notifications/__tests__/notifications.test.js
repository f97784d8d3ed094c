import { startOnShift, startOnTrip } from '../../__tests__/support/scenarios.js';

const HOUR_MS = 60 * 60_000;

const SERVER_EVENTS = [
  ['offer', startOnShift, (server) => server.offerTrip()],
  ['message', startOnTrip, (server) => server.sendMessage({ body: 'Use the side entrance' })],
  ['trip-alert', startOnTrip, (server) => server.endTrip('cancelled', 'Dorothy is unwell')],
];

const getShownTypes = ({ device }) =>
  device.notifications.getShownNotifications().map(({ data }) => data.type);

describe.each(SERVER_EVENTS)('a server event of type %s', (type, startHarness, emitEvent) => {
  async function receiveEvent(appState) {
    const harness = await startHarness();
    await harness.setAppState(appState);
    await harness.runAction(() => emitEvent(harness.server));
    return harness;
  }

  test('notifies in the background', async () => {
    expect(getShownTypes(await receiveEvent('background'))).toEqual(['shift', type]);
  });

  test('does not notify in the foreground', async () => {
    expect(getShownTypes(await receiveEvent('active'))).toEqual(['shift']);
  });

  test('shows no passenger name, address or message text', async () => {
    const { device } = await receiveEvent('background');

    expect(JSON.stringify(device.notifications.getShownNotifications())).not.toMatch(
      /Dorothy|Madison|entrance/,
    );
  });
});

test('the offer notification is removed when the offer expires', async () => {
  const harness = await startOnShift();
  await harness.setAppState('background');
  await harness.offerTrip();

  await harness.advanceTime(60_000);

  expect(getShownTypes(harness)).toEqual(['shift']);
});

test('a message missed by the socket notifies after the reconnect', async () => {
  const harness = await startOnTrip();
  await harness.setAppState('background');
  harness.server.disconnectSockets();
  harness.server.sendMessage();

  await harness.advanceTime(2_000);

  expect(getShownTypes(harness)).toContain('message');
});

test('going offline without a network notifies about unsent updates', async () => {
  const harness = await startOnShift();
  await harness.setNetworkConnected(false);

  await harness.goOffline();

  expect(getShownTypes(harness)).toEqual(['unsent-updates']);
});

test('leaving the app before the shift end is confirmed notifies about unsent updates', async () => {
  const harness = await startOnShift();
  harness.server.holdNextResponse('POST /shifts/{id}/end');
  await harness.goOffline();

  await harness.setAppState('background');

  expect(getShownTypes(harness)).toEqual(['unsent-updates']);
});

test('the unsent updates notification clears when the queue is empty', async () => {
  const harness = await startOnShift();
  await harness.setNetworkConnected(false);
  await harness.goOffline();

  await harness.setNetworkConnected(true);

  expect(getShownTypes(harness)).toEqual([]);
});

test.each([
  [11, ['shift']],
  [12, ['shift', 'shift-reminder']],
])('%i hours online, with a restart in between, shows %p', async (hourCount, expectedTypes) => {
  const harness = await startOnShift();
  harness.advanceClock(HOUR_MS);
  await harness.startApp();

  harness.advanceClock((hourCount - 1) * HOUR_MS);

  expect(getShownTypes(harness).sort()).toEqual(expectedTypes);
});

test('going offline cancels the reminder', async () => {
  const harness = await startOnShift();

  await harness.goOffline();

  expect(harness.device.notifications.getScheduledNotifications()).toEqual([]);
});

test('a tap is held until a listener exists', async () => {
  const { services, device } = await startOnShift();
  const listener = jest.fn();
  device.notifications.openNotification('shift');

  services.notifications.addOpenListener(listener);

  expect(listener.mock.calls).toEqual([[{ type: 'shift' }]]);
});
