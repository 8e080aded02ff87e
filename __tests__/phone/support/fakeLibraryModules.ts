/** The native sides of the libraries that have no audio state. */
import { StringDecoder } from 'node:string_decoder';
import { Platform } from 'react-native';
import { PCM_FULL_SCALE } from '../../../app/engine/hearing/frames';
import { fakeVadModel } from '../../support/engine/fakeSpeech';
import type { FakePhone } from './fakePhone';

export function createNetInfoModule(phone: FakePhone) {
  let state = { type: 'wifi', isConnected: true };
  return {
    addListener: () => {},
    removeListeners: () => {},
    configure: () => {},
    getCurrentState: async () => state,
    reportNetwork: (type: 'wifi' | 'cellular' | 'none') => {
      state = { type, isConnected: type !== 'none' };
      phone.emitDeviceEvent('netInfo.networkStatusDidChange', state);
    },
  };
}

export function createAsyncStorageModule() {
  const items = new Map<string, string>();
  return {
    legacy_getAllKeys: async () => [...items.keys()],
    legacy_multiGet: async keys =>
      keys.map(key => [key, items.get(key) ?? null]),
    legacy_multiSet: async entries =>
      entries.forEach(([key, value]) => items.set(key, value)),
    legacy_multiRemove: async keys => keys.forEach(key => items.delete(key)),
  };
}

/** Installs a JSI API whose model has Silero's inputs and outputs, and detects fake speech. */
export function createOnnxruntimeModule() {
  const loadModel = jest.fn(async (_path: string, _options: object) => {});
  const describeValues = (...names: string[]) => names.map(name => ({ name }));
  const session = {
    loadModel,
    inputMetadata: describeValues('input', 'state', 'sr'),
    outputMetadata: describeValues('output', 'stateN'),
    run: async ({ input, state }) => {
      const samples = input.data.map(sample => sample * PCM_FULL_SCALE);
      const data = Float32Array.of(
        await fakeVadModel.getSpeechProbability(samples),
      );
      return { output: { type: 'float32', data, dims: [1, 1] }, stateN: state };
    },
  };

  global.OrtApi = undefined;
  return {
    loadModel,
    install: () => {
      global.OrtApi = {
        initOrtOnce: () => {},
        listSupportedBackends: () => [{ name: 'cpu' }],
        createInferenceSession: () => session,
      };
    },
  };
}

/** Serves one request of React Native's `XMLHttpRequest`. */
export function createNetworkingModule(phone: FakePhone) {
  const requestId = 1;
  // Both native modules hold back an incomplete UTF-8 sequence, as this decoder does.
  const decoder = new StringDecoder('utf8');
  let isIncremental = false;
  let responseText = '';

  function sendAndroidRequest(
    _method,
    _url,
    _id,
    _headers,
    _data,
    _type,
    incremental,
  ) {
    isIncremental = incremental;
  }

  function sendIosRequest(query, callback) {
    isIncremental = query.incrementalUpdates;
    callback(requestId);
  }

  return {
    sendRequest:
      Platform.OS === 'android' ? sendAndroidRequest : sendIosRequest,
    receiveHeaders: () =>
      phone.emitDeviceEvent('didReceiveNetworkResponse', [requestId, 200, {}]),
    receiveBytes: (bytes: Buffer) => {
      const text = decoder.write(bytes);
      responseText += text;
      if (isIncremental) {
        phone.emitDeviceEvent('didReceiveNetworkIncrementalData', [
          requestId,
          text,
          bytes.length,
          -1,
        ]);
      }
    },
    completeResponse: () => {
      if (!isIncremental) {
        phone.emitDeviceEvent('didReceiveNetworkData', [
          requestId,
          responseText,
        ]);
      }
      phone.emitDeviceEvent('didCompleteNetworkResponse', [
        requestId,
        null,
        false,
      ]);
    },
  };
}
