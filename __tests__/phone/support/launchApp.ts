/** Runs the real adapters and the libraries' own JavaScript over fake native modules. */
import { Platform } from 'react-native';
import type { createPhoneServices } from '../../../app/services/phoneService';
import { FakeAndroid } from './fakeAndroid';
import { FakeIos } from './fakeIos';
import {
  createAsyncStorageModule,
  createNetInfoModule,
  createNetworkingModule,
  createOnnxruntimeModule,
} from './fakeLibraryModules';
import type { FakePhone } from './fakePhone';

afterEach(() => jest.restoreAllMocks());

function installTimers(phone: FakePhone) {
  jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((callback, delayMs) =>
      phone.startAppTimer(callback, delayMs),
    );
  jest
    .spyOn(global, 'clearTimeout')
    .mockImplementation(cancelTimer => cancelTimer());
  global.performance.now = phone.clock.getMonotonicMs;
}

/** Loads the app's modules afresh, as a new process does. */
export function launchApp<Phone extends FakePhone>() {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const PhoneClass = Platform.OS === 'android' ? FakeAndroid : FakeIos;
  const phone = new PhoneClass((name, payload) =>
    DeviceEventEmitter.emit(name, payload),
  ) as Phone;
  const nativeModules = {
    ...phone.createPlatformModules(),
    Networking: createNetworkingModule(phone),
    Onnxruntime: createOnnxruntimeModule(),
    RNAsyncStorage: createAsyncStorageModule(),
    RNCNetInfo: createNetInfoModule(phone),
    RNLiveAudioStream: phone.capture.createModule(),
    RNPermissions: {
      check: jest.fn(),
      request: jest.fn(),
      openSettings: jest.fn(),
    },
    RNSound: phone.playback.createModule(),
  };
  Object.assign(NativeModules, nativeModules);
  installTimers(phone);

  const services: ReturnType<typeof createPhoneServices> =
    require('../../../app/services/phoneService').createPhoneServices();
  return { phone, nativeModules, services };
}
