/** State and reducers for a newest-first list that the server returns in pages. */
import {
  createAsyncThunk,
  type ActionReducerMapBuilder,
  type AsyncThunk,
  type Draft,
} from '@reduxjs/toolkit';
import type { LearnerApi } from '../types/services';
import type { CachedList } from './cache';
import type { RootState } from './rootReducer';
import type { ThunkContext } from './types';

export type ListName = 'facts' | 'history';
export type PageName = 'first' | 'next';

export interface PagedList<Item> extends CachedList<Item> {
  /** True once the cache or the server has answered, so that no items means an empty list. */
  isLoaded: boolean;
  /** The request whose response will be applied. Any other response is outdated. */
  requestId: string | null;
  failedPage: PageName | null;
}

interface PageThunkConfig {
  state: RootState;
  extra: ThunkContext;
}

export type PageThunk<Item> = AsyncThunk<
  CachedList<Item>,
  PageName,
  PageThunkConfig
>;

interface PageSource<Item> {
  pageSize: number;
  selectList(state: RootState): PagedList<Item>;
  fetchPage(api: LearnerApi, pageSize: number, after?: Item): Promise<Item[]>;
}

export function createPagedList<Item>(
  cached: CachedList<Item> | null = null,
): PagedList<Item> {
  return {
    items: [],
    hasMore: false,
    ...cached,
    isLoaded: cached !== null,
    requestId: null,
    failedPage: null,
  };
}

export function createPageThunk<Item>(
  typePrefix: string,
  { pageSize, selectList, fetchPage }: PageSource<Item>,
): PageThunk<Item> {
  return createAsyncThunk<CachedList<Item>, PageName, PageThunkConfig>(
    typePrefix,
    async (pageName, { getState, extra }) => {
      const after =
        pageName === 'next' ? selectList(getState()).items.at(-1) : undefined;
      const items = await fetchPage(extra.services.api, pageSize, after);
      return { items, hasMore: items.length === pageSize };
    },
    {
      condition: (pageName, { getState }) => {
        const { account, device } = getState();
        const { hasMore, requestId } = selectList(getState());
        const canFetch = device.isOnline && account.uid !== null;
        return (
          canFetch && (pageName === 'first' || (hasMore && requestId === null))
        );
      },
    },
  );
}

/** Replaces the head of `list`, and keeps its older pages if they still follow `firstPage`. */
function mergeFirstPage<Item extends { id: string }>(
  list: CachedList<Item>,
  firstPage: CachedList<Item>,
): CachedList<Item> {
  const lastId = firstPage.items.at(-1)?.id;
  const lastIndex = list.items.findIndex(item => item.id === lastId);
  const olderItems = list.items.slice(lastIndex + 1);
  if (!firstPage.hasMore || lastIndex === -1 || olderItems.length === 0) {
    return firstPage;
  }
  return { items: [...firstPage.items, ...olderItems], hasMore: list.hasMore };
}

export function addPageCases<Item extends { id: string }>(
  builder: ActionReducerMapBuilder<PagedList<Item>>,
  loadPage: PageThunk<Item>,
): void {
  builder
    .addCase(loadPage.pending, (list, { meta }) => {
      list.requestId = meta.requestId;
      list.failedPage = null;
    })
    .addCase(loadPage.fulfilled, (draft, { meta, payload: page }) => {
      const list = draft as PagedList<Item>;
      if (list.requestId !== meta.requestId) {
        return list;
      }
      return createPagedList(
        meta.arg === 'first'
          ? mergeFirstPage(list, page)
          : { ...page, items: [...list.items, ...page.items] },
      );
    })
    .addCase(loadPage.rejected, (list, { meta }) => {
      if (list.requestId === meta.requestId) {
        list.requestId = null;
        list.failedPage = meta.arg;
      }
    });
}

/** Also drops the pending request, whose response could still hold the item. */
export function removeListItem(
  list: Draft<PagedList<{ id: string }>>,
  id: string,
): void {
  list.items = list.items.filter(item => item.id !== id);
  list.requestId = null;
}
