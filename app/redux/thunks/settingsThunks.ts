import type { UserSettings } from '../../../contract/user';
import type { Preferences } from '../../types/preferences';
import { selectUser } from '../selectors';
import { settingsChanged } from '../slices/accountSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { AsyncAppThunk } from '../types';
import { syncAccount } from './accountThunks';
import { assertOnline } from './apiGuards';

/** Shows `changes` at once, and restores the previous values if the server refuses them. */
export function updateSettings(changes: Partial<UserSettings>): AsyncAppThunk {
  return async (dispatch, getState, { services }) => {
    assertOnline(services);
    const previousEntries = Object.entries(selectUser(getState()) ?? {}).filter(
      ([key]) => key in changes,
    );
    dispatch(settingsChanged(changes));
    try {
      await services.api.updateSettings(changes);
      // A user document that was read during the write may have replaced the changes.
      dispatch(settingsChanged(changes));
    } catch (error) {
      dispatch(settingsChanged(Object.fromEntries(previousEntries)));
      throw error;
    }
  };
}

/** Also tells the server, which writes nudges in the interface language. */
export function setLanguage(language: Preferences['language']): AsyncAppThunk {
  return async (dispatch, _getState, { pendingConnection }) => {
    dispatch(preferencesChanged({ language }));
    // A request in flight carries the previous language.
    await pendingConnection;
    await dispatch(syncAccount());
  };
}

export function setNudgesEnabled(notifyEnabled: boolean): AsyncAppThunk {
  return async (dispatch, _getState, { services }) => {
    assertOnline(services);
    const pushToken = notifyEnabled
      ? await services.pushGateway?.register()
      : null;
    await dispatch(
      updateSettings({ notifyEnabled, pushToken: pushToken ?? null }),
    );
  };
}

/** A vendor can rotate the token, and the learner can change the system permission. */
export function refreshPushToken(): AsyncAppThunk {
  return async (dispatch, getState, { services: { pushGateway } }) => {
    const user = selectUser(getState());
    if (!pushGateway || !user?.notifyEnabled) {
      return;
    }
    try {
      const pushToken = await pushGateway.register();
      if (pushToken !== user.pushToken) {
        await dispatch(updateSettings({ pushToken }));
      }
    } catch {
      // The next launch tries again.
    }
  };
}
