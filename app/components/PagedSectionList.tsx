import type { ReactElement } from 'react';
import { SectionList, StyleSheet, type SectionListProps } from 'react-native';
import { PAGE_MARGIN } from '../context/theme';
import { useAppSelector } from '../redux/hooks';
import type { ListName, PageName } from '../redux/pagedList';
import type { EmptyStateProps } from './EmptyState';
import ListFallback from './ListFallback';
import ListFooter from './ListFooter';
import ListHeader from './ListHeader';

interface PagedSectionListProps<Item, Section> extends Pick<
  SectionListProps<Item, Section>,
  'sections' | 'renderItem' | 'renderSectionHeader'
> {
  listName: ListName;
  title: string;
  subtitle: string;
  emptyState: EmptyStateProps;
  nextPageLabel: string;
  /** Loads the next page when the end comes into view, without a press. */
  loadsOnScroll?: boolean;
  onLoadPage: (pageName: PageName) => void;
}

/** The body of the Memory and History tabs. Each of its renders visits every mounted cell. */
const PagedSectionList = <Item extends { id: string }, Section>({
  listName,
  title,
  subtitle,
  emptyState,
  nextPageLabel,
  loadsOnScroll,
  onLoadPage,
  ...listProps
}: PagedSectionListProps<Item, Section>): ReactElement => {
  const hasFailed = useAppSelector(
    state => state[listName].failedPage !== null,
  );
  const loadFirstPage = (): void => onLoadPage('first');
  const loadNextPage = (): void => onLoadPage('next');

  return (
    <SectionList
      {...listProps}
      testID={`${listName}-list`}
      tabIndex={0}
      keyExtractor={item => item.id}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <ListHeader
          listName={listName}
          title={title}
          subtitle={subtitle}
          hasRows={listProps.sections.length > 0}
          onRefresh={loadFirstPage}
        />
      }
      ListEmptyComponent={
        <ListFallback
          listName={listName}
          emptyState={emptyState}
          onRetry={loadFirstPage}
        />
      }
      ListFooterComponent={
        <ListFooter
          listName={listName}
          label={nextPageLabel}
          onLoadNextPage={loadNextPage}
        />
      }
      onEndReached={loadsOnScroll && !hasFailed ? loadNextPage : undefined}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingVertical: 17 },
});

export default PagedSectionList;
