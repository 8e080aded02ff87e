import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_SUMMARIZED_SESSION_SEC } from '../../contract/limits';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import CorrectionSection from '../components/CorrectionSection';
import DoubleTapGuard from '../components/DoubleTapGuard';
import IconRow from '../components/IconRow';
import { CATEGORY_ICONS } from '../components/memory/categoryIcons';
import Orb from '../components/Orb';
import Screen from '../components/Screen';
import ScreenFooter from '../components/ScreenFooter';
import ScrollArea from '../components/ScrollArea';
import SectionTitle from '../components/SectionTitle';
import SaveNotice from '../components/session/SaveNotice';
import type { EndReason } from '../engine/types';
import { formatDuration } from '../i18n/formatters';
import type { StackScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectProgress } from '../redux/selectors';
import { summaryClosed } from '../redux/slices/sessionSlice';
import { deduplicateCorrections } from '../utils/corrections';

const MAX_CORRECTION_COUNT = 3;

const INVOLUNTARY_END_REASONS: EndReason[] = [
  'networkLost',
  'microphoneFailed',
  'suspended',
  'quotaExceeded',
  'serviceUnavailable',
];

type Outcome = 'completed' | 'short' | 'interrupted' | 'notStarted';

function getOutcome(endReason: EndReason, elapsedSec: number): Outcome {
  if (INVOLUNTARY_END_REASONS.includes(endReason)) {
    return elapsedSec === 0 ? 'notStarted' : 'interrupted';
  }
  return elapsedSec < MIN_SUMMARIZED_SESSION_SEC ? 'short' : 'completed';
}

const SummaryScreen: FC<StackScreenProps<'Summary'>> = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector(state => state.session.snapshot);
  const { todaySec, goalSec } = useAppSelector(selectProgress);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => dispatch(summaryClosed())),
    [dispatch, navigation],
  );

  if (!snapshot?.endReason) {
    return null;
  }
  const outcome = getOutcome(snapshot.endReason, snapshot.elapsedSec);
  const isShort = snapshot.elapsedSec < MIN_SUMMARIZED_SESSION_SEC;
  const duration = formatDuration(i18n, snapshot.elapsedSec);
  const newFacts = snapshot.saveResult?.newFacts ?? [];

  // In two steps, so that an editor under a nudge's session can ask about its unsaved text.
  function returnHome(): void {
    navigation.goBack();
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <Screen>
      <ScrollArea
        contentContainerStyle={isShort ? styles.shortContent : styles.content}
      >
        <View style={styles.intro}>
          <Orb size={isShort ? 150 : 88} />
          <AppText role="heading" variant="heading" isCentered>
            {t(`summary.titles.${outcome}`)}
          </AppText>
          {outcome !== 'notStarted' && (
            <AppText
              variant="detail"
              weight="semiBold"
              color="accent"
              isCentered
            >
              {todaySec >= goalSec
                ? t('summary.goalReached', { duration })
                : duration}
            </AppText>
          )}
          <AppText variant="detail" color="secondaryText" isCentered>
            {t(`summary.endReason.${snapshot.endReason}`)}
          </AppText>
        </View>
        {outcome !== 'notStarted' && <SaveNotice snapshot={snapshot} />}
        <CorrectionSection
          corrections={deduplicateCorrections(snapshot.corrections).slice(
            -MAX_CORRECTION_COUNT,
          )}
        />
        {newFacts.length > 0 && (
          <>
            <SectionTitle title={t('summary.newFacts')} />
            <Card hasRows>
              {newFacts.map(fact => (
                <IconRow
                  key={fact.id}
                  icon={CATEGORY_ICONS[fact.category]}
                  label={fact.text}
                />
              ))}
            </Card>
          </>
        )}
      </ScrollArea>
      <ScreenFooter>
        <DoubleTapGuard>
          <Button label={t('summary.done')} onPress={returnHome} />
        </DoubleTapGuard>
      </ScreenFooter>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 8 },
  shortContent: { justifyContent: 'center' },
  intro: { alignItems: 'center', gap: 3 },
});

export default SummaryScreen;
