import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { SessionOutbox } from '../engine/ports';
import type { SessionController } from '../engine/types';
import type { Services } from '../types/services';
import type { RootState } from './rootReducer';

/** The thunks' extra argument: the services, and the live objects that cannot be state. */
export interface ThunkContext {
  readonly services: Services;
  /** Belongs to `state.account.uid`. */
  outbox: SessionOutbox | null;
  sessionController: SessionController | null;
  pendingConnection: Promise<void> | null;
  pendingDeletion: Promise<void> | null;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AsyncAppThunk<Result = void> = AppThunk<Promise<Result>>;
