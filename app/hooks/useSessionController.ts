import type { SessionController } from '../engine/types';
import { useAppDispatch } from '../redux/hooks';

/** The controller of the latest session. Each session mounts its own screen. */
export function useSessionController(): SessionController | null {
  const dispatch = useAppDispatch();
  return dispatch((_dispatch, _getState, context) => context.sessionController);
}
