import { AccessibilityInfo, AppState } from 'react-native';
import type { CancelTimer } from '../../engine/ports';
import { toLocalDateTime } from '../../utils/localTime';
import { deviceCacheLoaded } from '../actions';
import { readDeviceCache } from '../cache';
import { deviceChanged, type DayPeriod } from '../slices/deviceSlice';
import type { AppThunk, AsyncAppThunk } from '../types';
import { loadLearner, syncAccount } from './accountThunks';
import { checkMicrophonePermission } from './sessionThunks';
import { refreshPushToken } from './settingsThunks';

const MINUTE_MS = 60_000;

function getDayPeriod(localTime: string): DayPeriod {
  if (localTime < '05:00' || localTime >= '23:00') {
    return 'night';
  }
  if (localTime < '12:00') {
    return 'morning';
  }
  return localTime < '18:00' ? 'afternoon' : 'evening';
}

/** Reads the date, time zone and language now and at the start of each minute. */
function startClockPolling(): AppThunk<CancelTimer> {
  return (dispatch, _getState, { services: { clock, locale } }) => {
    let cancelTimer: CancelTimer;

    function pollClock(): void {
      const epochMs = clock.getEpochMs();
      const timeZone = locale.getTimeZone();
      const { date, time } = toLocalDateTime(epochMs, timeZone);
      dispatch(
        deviceChanged({
          timeZone,
          today: date,
          dayPeriod: getDayPeriod(time),
          systemLanguage: /^ko\b/.test(locale.getLanguageTag()) ? 'ko' : 'en',
        }),
      );
      cancelTimer = clock.startTimer(
        MINUTE_MS - (epochMs % MINUTE_MS),
        pollClock,
      );
    }

    pollClock();
    return () => cancelTimer();
  };
}

/** Catches up on what can change while the app is closed or in the background. */
function resumeApp(): AsyncAppThunk {
  return async dispatch => {
    await Promise.all([
      dispatch(checkMicrophonePermission()),
      dispatch(syncAccount()),
    ]);
  };
}

/** The subscriptions last as long as the process, like the store. */
function watchDevice(): AppThunk {
  return (dispatch, getState, { services: { connectivity, pushGateway } }) => {
    let stopClockPolling = dispatch(startClockPolling());
    dispatch(
      deviceChanged({
        isOnline: connectivity.isOnline(),
        hasPushGateway: pushGateway !== undefined,
      }),
    );

    connectivity.subscribe(isOnline => {
      if (isOnline !== getState().device.isOnline) {
        dispatch(deviceChanged({ isOnline }));
        void dispatch(syncAccount());
      }
    });

    AppState.addEventListener('change', status => {
      // iOS is `inactive` under a system prompt, where the app is still visible.
      const isForeground = status !== 'background';
      stopClockPolling();
      if (isForeground) {
        stopClockPolling = dispatch(startClockPolling());
      }
      dispatch(deviceChanged({ isForeground }));
      if (status === 'active') {
        void dispatch(resumeApp());
      }
    });

    const setReduceMotion = (isReduceMotionEnabled: boolean): void => {
      dispatch(deviceChanged({ isReduceMotionEnabled }));
    };
    AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
  };
}

/** The first screen waits for storage only, never for the network. */
export function launchApp(): AsyncAppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(watchDevice());
    const cache = await readDeviceCache(services.storage);
    dispatch(deviceCacheLoaded(cache));
    if (cache.uid && !cache.deletion) {
      await dispatch(loadLearner(cache.uid));
    }
    dispatch(deviceChanged({ isLaunched: true }));
    await dispatch(resumeApp());
    await dispatch(refreshPushToken());
  };
}
