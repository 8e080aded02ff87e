import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '../../../contract/session';
import { accountDeleted, learnerLoaded, sessionSaved } from '../actions';
import {
  addPageCases,
  createPagedList,
  createPageThunk,
  removeListItem,
  type PageThunk,
} from '../pagedList';

export const SESSION_PAGE_SIZE = 20;

export const loadHistoryPage: PageThunk<Session> = createPageThunk(
  'history/loadPage',
  {
    pageSize: SESSION_PAGE_SIZE,
    selectList: state => state.history,
    fetchPage: (api, pageSize, after) => api.fetchSessions(pageSize, after),
  },
);

export const historySlice = createSlice({
  name: 'history',
  initialState: createPagedList<Session>(),
  reducers: {
    sessionDeleted(history, { payload: sessionId }: PayloadAction<string>) {
      removeListItem(history, sessionId);
    },
  },
  extraReducers: builder => {
    addPageCases(builder, loadHistoryPage);
    builder
      .addCase(learnerLoaded, (_, { payload }) =>
        createPagedList(payload.history),
      )
      .addCase(sessionSaved, (history, { payload: { session } }) => {
        if (session.listedInHistory) {
          removeListItem(history, session.id);
          history.items.push(session);
          history.items.sort((left, right) => right.startedAt - left.startedAt);
        }
      })
      .addCase(accountDeleted, () => createPagedList<Session>());
  },
});

export const { sessionDeleted } = historySlice.actions;
