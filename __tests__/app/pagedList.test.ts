import { createPagedList } from '../../app/redux/pagedList';
import {
  historySlice,
  loadHistoryPage,
} from '../../app/redux/slices/historySlice';

/** Each character of `ids` is one item. */
function buildPage(ids, hasMore) {
  return { items: [...ids].map(id => ({ id })), hasMore };
}

test.each([
  ['a next page is appended', 'next', buildPage('gh', true), 'cdefgh'],
  [
    'a first page keeps the older pages that follow it',
    'first',
    buildPage('bc', true),
    'bcdef',
  ],
  [
    'a first page drops the older pages after a gap',
    'first',
    buildPage('ab', true),
    'ab',
  ],
  [
    'a first page that is also the last replaces the list',
    'first',
    buildPage('c', false),
    'c',
  ],
])('%s', (_name, pageName, page, expectedIds) => {
  const actions = [
    loadHistoryPage.pending('request-1', pageName),
    loadHistoryPage.fulfilled(page, 'request-1', pageName),
  ];

  const { items } = actions.reduce(
    historySlice.reducer,
    createPagedList(buildPage('cdef', true)),
  );

  expect(items.map(item => item.id).join('')).toBe(expectedIds);
});
