import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import CorrectionSection from '../components/CorrectionSection';
import HistoryCard from '../components/history/HistoryCard';
import Screen from '../components/Screen';
import ScreenFooter from '../components/ScreenFooter';
import ScreenHeader from '../components/ScreenHeader';
import ScrollArea from '../components/ScrollArea';
import SectionTitle from '../components/SectionTitle';
import { formatDate } from '../i18n/formatters';
import type { StackScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectHistoryEntry } from '../redux/selectors';
import { deleteSession } from '../redux/thunks/historyThunks';
import { deduplicateCorrections } from '../utils/corrections';

const SessionDetailScreen: FC<StackScreenProps<'SessionDetail'>> = ({
  navigation,
  route,
}) => {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(state => state.device.today);
  // The route's copy keeps the screen filled while it closes after a deletion.
  const entry =
    useAppSelector(state => selectHistoryEntry(state, route.params.entry.id)) ??
    route.params.entry;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader
        title={formatDate(i18n, entry.localDate, today, 'longDate')}
      />
      <ScrollArea>
        <SectionTitle title={t('history.summary')} />
        <HistoryCard entry={entry} />
        <CorrectionSection
          corrections={deduplicateCorrections(entry.corrections)}
        />
      </ScrollArea>
      <ScreenFooter>
        <Button
          variant="plainDanger"
          label={t('history.delete')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScreenFooter>
      <ConfirmSheet
        isOpen={isSheetOpen}
        icon="trash"
        title={t('history.deleteTitle')}
        body={t('history.deleteBody')}
        confirmLabel={t('common.delete')}
        onConfirm={async () => {
          await dispatch(deleteSession(entry.id));
          navigation.popTo('Tabs');
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
};

export default SessionDetailScreen;
