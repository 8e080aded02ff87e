import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryRow from '../components/history/HistoryRow';
import PagedSectionList from '../components/PagedSectionList';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import { formatDate } from '../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectHistorySections } from '../redux/selectors';
import { loadHistoryPage } from '../redux/slices/historySlice';

const HistoryScreen: FC = () => {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const sections = useAppSelector(selectHistorySections);
  const today = useAppSelector(state => state.device.today);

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
          <SectionTitle
            title={formatDate(i18n, section.key, today, 'longDate')}
          />
        )}
        renderItem={({ item, index }) => (
          <HistoryRow entry={item} isFirst={index === 0} />
        )}
      />
    </Screen>
  );
};

export default HistoryScreen;
