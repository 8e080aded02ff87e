import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryDateTitle from '../components/history/HistoryDateTitle';
import HistoryRow from '../components/history/HistoryRow';
import PagedSectionList from '../components/PagedSectionList';
import Screen from '../components/Screen';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectHistorySections } from '../redux/selectors';
import { loadHistoryPage } from '../redux/slices/historySlice';

const HistoryScreen: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sections = useAppSelector(selectHistorySections);

  return (
    <Screen isTab>
      <PagedSectionList
        listName="history"
        title={t('history.title')}
        subtitle={t('history.subtitle')}
        emptyState={{
          icon: 'time',
          title: t('history.emptyTitle'),
          body: t('history.emptyBody'),
        }}
        nextPageLabel={t('history.showOlder')}
        loadsOnScroll
        onLoadPage={pageName => dispatch(loadHistoryPage(pageName))}
        sections={sections}
        renderSectionHeader={({ section }) => (
          <HistoryDateTitle localDate={section.key} />
        )}
        renderItem={({ item, index }) => (
          <HistoryRow entry={item} isFirst={index === 0} />
        )}
      />
    </Screen>
  );
};

export default HistoryScreen;
