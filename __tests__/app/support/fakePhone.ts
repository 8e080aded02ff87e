import { createHarness } from '../../support/engine/sessionHarness';
import { NOW_MS } from './builders';
import { createFakeBackend } from './fakeBackend';

function createFakePermission(status) {
  const permission = {
    status,
    /** The status after the system prompt. */
    promptResult: 'granted',
    openSettingsCount: 0,
    getStatus: async () => permission.status,
    requestPermission: async () =>
      (permission.status = permission.promptResult),
    openSettings: async () => {
      permission.openSettingsCount += 1;
    },
  };
  return permission;
}

export function createFakePushGateway({
  token = 'token-1',
  launchTopic = null,
} = {}) {
  const handlers = new Set();
  const pendingTopics = launchTopic ? [launchTopic] : [];
  return {
    register: async () => token,
    onOpen: handler => {
      handlers.add(handler);
      pendingTopics.splice(0).forEach(topic => handler(topic));
      return () => handlers.delete(handler);
    },
    emitOpen: topic => handlers.forEach(handler => handler(topic)),
  };
}

/** The services of one phone and its server. Without `user`, the app is freshly installed. */
export function createFakePhone({
  languageTag = 'en-US',
  permissionStatus = 'granted',
  isOnline = true,
  pushGateway,
  ...serverData
} = {}) {
  const harness = createHarness();
  const { connectivity, storage } = harness;
  connectivity.setOnline(isOnline);
  const epochOffsetMs = NOW_MS - harness.clock.getEpochMs();
  const clock = {
    ...harness.clock,
    getEpochMs: () => harness.clock.getEpochMs() + epochOffsetMs,
  };
  const { backend, api, identity } = createFakeBackend(
    { clock, connectivity, sessionApi: harness.api },
    serverData,
  );
  const microphonePermission = createFakePermission(permissionStatus);

  const phone = {
    ...harness,
    backend,
    microphonePermission,
    timeZone: 'Asia/Seoul',
    services: {
      ...harness.ports,
      clock,
      api,
      identity,
      storage,
      microphonePermission,
      pushGateway,
      locale: {
        getLanguageTag: () => languageTag,
        getTimeZone: () => phone.timeZone,
      },
    },
  };
  return phone;
}
