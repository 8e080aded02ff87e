import { Platform } from 'react-native';
import { launchApp } from './support/launchApp';

describe('the microphone permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])(
    'reports the system status %s as %s',
    async (systemStatus, expectedStatus) => {
      const { nativeModules, services } = launchApp();
      nativeModules.RNPermissions.check.mockResolvedValue(systemStatus);

      expect(await services.microphonePermission.getStatus()).toBe(
        expectedStatus,
      );
    },
  );

  it('requests the permissions of this platform', async () => {
    const { nativeModules, services } = launchApp();
    nativeModules.RNPermissions.request.mockResolvedValue('granted');

    await services.microphonePermission.requestPermission();

    expect(nativeModules.RNPermissions.request.mock.calls.flat()).toEqual(
      Platform.select({
        android: [
          'android.permission.RECORD_AUDIO',
          'android.permission.POST_NOTIFICATIONS',
        ],
        ios: ['ios.permission.MICROPHONE'],
      }),
    );
  });

  it('is granted even if notifications are denied', async () => {
    const { nativeModules, services } = launchApp();
    nativeModules.RNPermissions.request
      .mockResolvedValueOnce('granted')
      .mockResolvedValue('blocked');

    expect(await services.microphonePermission.requestPermission()).toBe(
      'granted',
    );
  });

  it('shows no second prompt after a refusal', async () => {
    const { nativeModules, services } = launchApp();
    nativeModules.RNPermissions.request.mockResolvedValue('blocked');

    await services.microphonePermission.requestPermission();

    expect(nativeModules.RNPermissions.request).toHaveBeenCalledTimes(1);
  });
});

describe('connectivity', () => {
  it.each([
    { types: [], expectedReports: [] },
    { types: ['wifi'], expectedReports: [] },
    { types: ['cellular'], expectedReports: [true] },
    { types: ['none', 'wifi'], expectedReports: [false, true] },
  ])(
    'reports $expectedReports when Wi-Fi is followed by $types',
    async ({ types, expectedReports }) => {
      const { phone, nativeModules, services } = launchApp();
      const reports: boolean[] = [];
      services.connectivity.subscribe(isOnline => reports.push(isOnline));
      await phone.clock.advanceTime(0);

      types.forEach(type => nativeModules.RNCNetInfo.reportNetwork(type));

      expect(reports).toEqual(expectedReports);
    },
  );

  it('sends no reachability probe', async () => {
    const fetchSpy = jest
      .spyOn(global, 'fetch')
      .mockResolvedValue(new Response());
    const { phone } = launchApp();

    await phone.clock.advanceTime(120_000);

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('the speech detection model', () => {
  it("is loaded once from the app's assets, with one thread", async () => {
    const { nativeModules, services } = launchApp();

    await services.loadVadModel();
    await services.loadVadModel();

    expect(nativeModules.Onnxruntime.loadModel.mock.calls).toEqual([
      [
        expect.stringMatching(/^\/.+\/silero_vad_v6\.onnx$/),
        { intraOpNumThreads: 1 },
      ],
    ]);
  });
});
