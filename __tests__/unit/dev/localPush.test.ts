import { EventEmitter, once } from 'node:events';
import { createLocalNudgeDelivery } from '../../../dev/push/localNudgeDelivery';
import { createLocalPushGateway } from '../../../dev/push/localPushGateway';
import { startPushServer } from '../../../dev/push/pushServer';
import { allocatePorts, LOOPBACK_HOST } from '../../../dev/stack/ports';

const NOTIFICATION = { topic: 'general', title: 'Doran', body: '안녕!' };

let pushUrl;
let pushServer;

beforeAll(async () => {
  const ports = await allocatePorts(['push']);
  pushUrl = `http://${LOOPBACK_HOST}:${ports.push}`;
  pushServer = await startPushServer(LOOPBACK_HOST, ports.push);
});

afterAll(() => pushServer.stop());

function sendNudge(pushToken) {
  return createLocalNudgeDelivery(pushUrl).sendNudge({
    pushToken,
    ...NOTIFICATION,
  });
}

/** Timers fire only when a test calls them. `poll` runs one poll to its end. */
async function launchDevice(storedItems = new Map()) {
  const timerEvents = new EventEmitter();
  const timers = [];
  const showNotification = jest.fn();
  const isOnline = jest.fn(() => true);
  const gateway = createLocalPushGateway({
    pushUrl,
    showNotification,
    connectivity: { isOnline },
    storage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => storedItems.set(key, value),
    },
    clock: {
      getEpochMs: () => 1_000,
      startTimer: (delayMs, fire) => {
        timers.push({ delayMs, fire });
        timerEvents.emit('start');
      },
    },
  });
  await once(timerEvents, 'start');
  const poll = () => timers.shift().fire();
  return { gateway, showNotification, isOnline, timers, poll };
}

/** Delivers a notification and returns the function that taps it. */
async function receiveNotification({ gateway, poll, showNotification }) {
  await sendNudge(await gateway.register());
  await poll();
  return showNotification.mock.lastCall[1];
}

test('a nudge is shown once', async () => {
  const device = await launchDevice();

  await receiveNotification(device);
  await device.poll();

  expect(device.showNotification.mock.calls).toEqual([
    [NOTIFICATION, expect.any(Function)],
  ]);
});

test('a nudge for another token is not shown', async () => {
  const { gateway, poll, showNotification } = await launchDevice();
  await gateway.register();

  await sendNudge('another-token');
  await poll();

  expect(showNotification).not.toHaveBeenCalled();
});

test('a nudge sent while the device is offline is shown after it reconnects', async () => {
  const { gateway, poll, showNotification, isOnline } = await launchDevice();
  await sendNudge(await gateway.register());

  isOnline.mockReturnValueOnce(false);
  await poll();
  expect(showNotification).not.toHaveBeenCalled();

  await poll();
  expect(showNotification).toHaveBeenCalledTimes(1);
});

test('the token survives a relaunch', async () => {
  const storedItems = new Map();
  const firstLaunch = await launchDevice(storedItems);
  const pushToken = await firstLaunch.gateway.register();

  const secondLaunch = await launchDevice(storedItems);

  expect(await secondLaunch.gateway.register()).toBe(pushToken);
});

test('a tap reports the topic to a running app', async () => {
  const device = await launchDevice();
  const handler = jest.fn();
  device.gateway.onOpen(handler);
  const tapNotification = await receiveNotification(device);

  tapNotification();

  expect(handler.mock.calls).toEqual([['general']]);
});

test('a tap that launches the app is reported to the first handler only', async () => {
  const device = await launchDevice();
  const [firstHandler, secondHandler] = [jest.fn(), jest.fn()];
  const tapNotification = await receiveNotification(device);

  tapNotification();
  device.gateway.onOpen(firstHandler);
  device.gateway.onOpen(secondHandler);

  expect(firstHandler.mock.calls).toEqual([['general']]);
  expect(secondHandler).not.toHaveBeenCalled();
});

test('schedule shows a notification at the given time', async () => {
  const { gateway, timers, showNotification } = await launchDevice();

  gateway.schedule('general', new Date(61_000));
  const timer = timers.pop();
  timer.fire();

  expect(timer.delayMs).toBe(60_000);
  expect(showNotification.mock.lastCall[0].topic).toBe('general');
});
