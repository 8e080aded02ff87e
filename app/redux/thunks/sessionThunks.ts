import type { Topic } from '../../../contract/nudge';
import type { Unsubscribe } from '../../engine/ports';
import { startSession } from '../../engine/session';
import { TRANSLATIONS } from '../../i18n/translations';
import type { PermissionStatus } from '../../types/services';
import { selectLanguage, selectSessionScreen, selectUser } from '../selectors';
import { deviceChanged, microphoneChecked } from '../slices/deviceSlice';
import {
  permissionPromptClosed,
  permissionPromptOpened,
  snapshotReceived,
  startingChanged,
} from '../slices/sessionSlice';
import type { AppThunk, AsyncAppThunk } from '../types';
import { connectAccount, listUnsavedSessions } from './accountThunks';

export function checkMicrophonePermission(): AsyncAppThunk<PermissionStatus> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.microphonePermission.getStatus();
    dispatch(microphoneChecked(status));
    return status;
  };
}

/** Does nothing without an account. Home then shows Retry. */
function startEngine(nudgeTopic: Topic | null): AppThunk {
  return (dispatch, getState, context) => {
    const { services, outbox } = context;
    const user = selectUser(getState());
    if (!user || !outbox) {
      return;
    }
    const language = selectLanguage(getState());
    const controller = startSession(
      { ...services, outbox },
      {
        timezone: services.locale.getTimeZone(),
        language,
        glossEnabled: user.glossEnabled,
        nudgeTopic,
        notificationLabels: TRANSLATIONS[language].notification,
      },
    );
    context.sessionController = controller;
    dispatch(snapshotReceived(controller.getSnapshot()));
    controller.subscribe(snapshot => {
      // An earlier session can still be saving when the next one starts.
      if (context.sessionController === controller) {
        dispatch(snapshotReceived(snapshot));
      }
      if (snapshot.state === 'summarized' || snapshot.state === 'failed') {
        void dispatch(listUnsavedSessions());
      }
    });
  };
}

/** The one way into a session, for Start and for a nudge. */
export function requestSession(nudgeTopic: Topic | null): AsyncAppThunk {
  return async (dispatch, getState) => {
    const { session, device, account } = getState();
    const isBusy =
      session.isStarting || selectSessionScreen(getState()) === 'Session';
    if (isBusy || !device.isOnline || account.deletion === 'pending') {
      return;
    }
    dispatch(startingChanged(true));
    try {
      if ((await dispatch(checkMicrophonePermission())) !== 'granted') {
        dispatch(permissionPromptOpened(nudgeTopic));
        return;
      }
      if (!selectUser(getState())) {
        await dispatch(connectAccount());
      }
      dispatch(startEngine(nudgeTopic));
    } finally {
      dispatch(startingChanged(false));
    }
  };
}

export function subscribeToNudgeTaps(
  onOffline: () => void,
): AppThunk<Unsubscribe | undefined> {
  return (dispatch, getState, { services }) =>
    services.pushGateway?.onOpen(topic => {
      if (getState().device.isOnline) {
        void dispatch(requestSession(topic));
      } else {
        onOffline();
      }
    });
}

/** Shows the system prompt, and continues the waiting start if the learner allows it. */
export function requestMicrophonePermission(): AsyncAppThunk {
  return async (dispatch, getState, { services }) => {
    const nudgeTopic = getState().session.permissionPrompt?.nudgeTopic ?? null;
    if (
      (await services.microphonePermission.requestPermission()) === 'granted'
    ) {
      dispatch(permissionPromptClosed());
      await dispatch(requestSession(nudgeTopic));
    } else {
      dispatch(deviceChanged({ isMicrophoneDenied: true }));
    }
  };
}

export function openSystemSettings(): AsyncAppThunk {
  return (_dispatch, _getState, { services }) =>
    services.microphonePermission.openSettings();
}
