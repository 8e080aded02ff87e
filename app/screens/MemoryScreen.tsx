import { useCallback, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemoryFact } from '../../contract/fact';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import { CATEGORY_ICONS } from '../components/memory/categoryIcons';
import FactRow from '../components/memory/FactRow';
import PagedSectionList from '../components/PagedSectionList';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectFactSections } from '../redux/selectors';
import { loadFactPage } from '../redux/slices/factsSlice';
import { deleteAllFacts, deleteFact } from '../redux/thunks/memoryThunks';

const MemoryScreen: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sections = useAppSelector(selectFactSections);
  const [openSheet, setOpenSheet] = useState<'deleteFact' | 'forgetAll' | null>(
    null,
  );
  // Outlives `openSheet`, so that the text stays while the sheet slides out.
  const [selectedFact, setSelectedFact] = useState<MemoryFact | null>(null);

  const confirmFactDeletion = useCallback((fact: MemoryFact) => {
    setSelectedFact(fact);
    setOpenSheet('deleteFact');
  }, []);

  // An older page adds rows to every category, so it loads on a press and not while scrolling.
  return (
    <Screen isTab>
      <PagedSectionList
        listName="facts"
        title={t('memory.title')}
        subtitle={t('memory.subtitle')}
        emptyState={{
          icon: 'heart',
          title: t('memory.emptyTitle'),
          body: t('memory.emptyBody'),
        }}
        nextPageLabel={t('memory.showOlder')}
        onLoadPage={pageName => dispatch(loadFactPage(pageName))}
        sections={sections}
        renderSectionHeader={({ section }) => (
          <SectionTitle
            icon={CATEGORY_ICONS[section.key]}
            title={t(`categories.${section.key}`)}
          />
        )}
        renderItem={({ item, index, section }) => (
          <FactRow
            fact={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onDelete={confirmFactDeletion}
          />
        )}
      />
      {sections.length > 0 && (
        <Button
          variant="plainDanger"
          label={t('memory.forgetAll')}
          onPress={() => setOpenSheet('forgetAll')}
        />
      )}
      {selectedFact && (
        <ConfirmSheet
          isOpen={openSheet === 'deleteFact'}
          icon="trash"
          title={t('memory.deleteTitle')}
          body={`“${selectedFact.text}”`}
          confirmLabel={t('common.delete')}
          onConfirm={() => dispatch(deleteFact(selectedFact))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'forgetAll'}
        icon="trash"
        title={t('memory.forgetAllTitle')}
        body={t('memory.forgetAllBody')}
        confirmLabel={t('memory.forgetAllConfirm')}
        onConfirm={() => dispatch(deleteAllFacts())}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
};

export default MemoryScreen;
