import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MemoryFact } from '../../../contract/fact';
import { accountDeleted, learnerLoaded, sessionSaved } from '../actions';
import {
  addPageCases,
  createPagedList,
  createPageThunk,
  removeListItem,
  type PageThunk,
} from '../pagedList';

export const FACT_PAGE_SIZE = 50;

export const loadFactPage: PageThunk<MemoryFact> = createPageThunk(
  'facts/loadPage',
  {
    pageSize: FACT_PAGE_SIZE,
    selectList: state => state.facts,
    fetchPage: (api, pageSize, after) => api.fetchFacts(pageSize, after),
  },
);

export const factsSlice = createSlice({
  name: 'facts',
  initialState: createPagedList<MemoryFact>(),
  reducers: {
    /** The server gives an edited fact a new `updatedAt`, so it moves to the head. */
    factEdited(facts, { payload: fact }: PayloadAction<MemoryFact>) {
      removeListItem(facts, fact.id);
      facts.items.unshift(fact);
    },
    factDeleted(facts, { payload: fact }: PayloadAction<MemoryFact>) {
      removeListItem(facts, fact.id);
    },
    allFactsDeleted: () =>
      createPagedList<MemoryFact>({ items: [], hasMore: false }),
  },
  extraReducers: builder => {
    addPageCases(builder, loadFactPage);
    builder
      .addCase(learnerLoaded, (_, { payload }) =>
        createPagedList(payload.facts),
      )
      .addCase(sessionSaved, (facts, { payload }) => {
        payload.newFacts.forEach(fact => removeListItem(facts, fact.id));
        facts.items.unshift(...payload.newFacts);
        // A save can replace a fact on any page, and only the first page is fetched again.
        if (facts.items.length > FACT_PAGE_SIZE) {
          facts.items.length = FACT_PAGE_SIZE;
          facts.hasMore = true;
        }
      })
      .addCase(accountDeleted, () => createPagedList<MemoryFact>());
  },
});

export const { factEdited, factDeleted, allFactsDeleted } = factsSlice.actions;
