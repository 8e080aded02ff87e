import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SectionList,
  StyleSheet,
  View,
  type SectionListProps,
} from 'react-native';
import { PAGE_MARGIN } from '../context/theme';
import { useRefreshOnFocus } from '../hooks/useRefreshOnFocus';
import { useAppSelector } from '../redux/hooks';
import type { PageName } from '../redux/pagedList';
import AppText from './AppText';
import Button from './Button';
import type { EmptyStateProps } from './EmptyState';
import ErrorText from './ErrorText';
import ListFallback from './ListFallback';
import Notice from './Notice';

interface PagedSectionListProps<Item, Section> extends Pick<
  SectionListProps<Item, Section>,
  'sections' | 'renderItem' | 'renderSectionHeader'
> {
  listName: 'facts' | 'history';
  title: string;
  subtitle: string;
  emptyState: EmptyStateProps;
  nextPageLabel: string;
  /** Loads the next page when the end comes into view, without a press. */
  loadsOnScroll?: boolean;
  onLoadPage: (pageName: PageName) => void;
}

/** The body of the Memory and History tabs. */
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
  const { t } = useTranslation();
  const { hasMore, isLoaded, requestId, failedPage } = useAppSelector(
    state => state[listName],
  );
  const isOnline = useAppSelector(state => state.device.isOnline);
  const hasContent = isLoaded || listProps.sections.length > 0;
  const loadFirstPage = (): void => onLoadPage('first');
  const loadNextPage = (): void => onLoadPage('next');
  useRefreshOnFocus(loadFirstPage);

  const header = (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {subtitle}
      </AppText>
      {hasContent && !isOnline && (
        <Notice
          icon="cloud-offline"
          title={t('common.offline')}
          body={t('list.cached')}
          style={styles.block}
        />
      )}
      {hasContent && isOnline && failedPage === 'first' && (
        <View style={styles.block}>
          <Notice
            isDanger
            icon="alert-circle"
            title={t('list.refreshFailed')}
            body={t('list.cached')}
          />
          <Button
            variant="tinted"
            label={t('common.retry')}
            onPress={loadFirstPage}
          />
        </View>
      )}
    </View>
  );

  const footer = (
    <View style={styles.block}>
      {failedPage === 'next' && (
        <ErrorText message={t('errors.other')} isCentered />
      )}
      <Button
        variant="tinted"
        label={nextPageLabel}
        isDisabled={!isOnline}
        isBusy={requestId !== null}
        onPress={loadNextPage}
      />
    </View>
  );

  return (
    <SectionList
      {...listProps}
      testID={`${listName}-list`}
      tabIndex={0}
      keyExtractor={item => item.id}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <ListFallback
          listName={listName}
          emptyState={emptyState}
          onRetry={loadFirstPage}
        />
      }
      ListFooterComponent={hasMore ? footer : null}
      onEndReached={loadsOnScroll && !failedPage ? loadNextPage : undefined}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingVertical: 17 },
  block: { gap: 8, marginTop: 16 },
});

export default PagedSectionList;
