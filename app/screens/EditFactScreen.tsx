import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { MAX_FACT_CHARACTERS } from '../../contract/limits';
import { countCharacters, normalizeText } from '../../contract/text';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import ErrorText from '../components/ErrorText';
import Screen from '../components/Screen';
import ScreenFooter from '../components/ScreenFooter';
import ScreenHeader from '../components/ScreenHeader';
import ScrollArea from '../components/ScrollArea';
import SectionTitle from '../components/SectionTitle';
import {
  CARD_PADDING,
  CARD_RADIUS,
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  usePalette,
} from '../context/theme';
import { useMutation } from '../hooks/useMutation';
import type { StackScreenProps } from '../navigation/types';
import { useAppDispatch } from '../redux/hooks';
import { editFact } from '../redux/thunks/memoryThunks';

const EditFactScreen: FC<StackScreenProps<'EditFact'>> = ({
  navigation,
  route,
}) => {
  const { fact } = route.params;
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const [input, setInput] = useState(fact.text);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { runMutation, isPending, errorMessage } = useMutation(async () => {
    await dispatch(editFact(fact, input));
    setIsFinished(true);
  });

  const text = normalizeText(input);
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_FACT_CHARACTERS;
  const message = isTooLong
    ? t('editFact.tooLong', { limit: MAX_FACT_CHARACTERS })
    : errorMessage;

  usePreventRemove(text !== fact.text && !isFinished, () => {
    Keyboard.dismiss();
    setIsDiscardSheetOpen(true);
  });
  // In an effect, so that `usePreventRemove` has seen `isFinished`.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <ScreenHeader title={t('editFact.title')} />
        <ScrollArea>
          <SectionTitle title={t('editFact.label')} />
          <TextInput
            autoFocus
            multiline
            aria-label={t('editFact.label')}
            defaultValue={fact.text}
            onChangeText={setInput}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              styles.input,
              {
                color: palette.text,
                backgroundColor: palette.card,
                borderColor: isTooLong ? palette.danger : palette.accent,
              },
            ]}
          />
          <View style={styles.feedback}>
            <View style={styles.messages}>
              {message && <ErrorText message={message} />}
              {text === '' && (
                <AppText variant="detail" color="secondaryText">
                  {t('editFact.emptyHint')}
                </AppText>
              )}
            </View>
            <AppText
              variant="detail"
              color={isTooLong ? 'danger' : 'secondaryText'}
            >
              {characterCount} / {MAX_FACT_CHARACTERS}
            </AppText>
          </View>
        </ScrollArea>
        <ScreenFooter>
          <Button
            label={t('common.save')}
            isDisabled={isTooLong}
            isBusy={isPending}
            onPress={runMutation}
          />
        </ScreenFooter>
        <ConfirmSheet
          isOpen={isDiscardSheetOpen}
          title={t('editFact.discardTitle')}
          body={t('editFact.discardBody')}
          confirmLabel={t('editFact.discard')}
          cancelLabel={t('editFact.keepEditing')}
          onConfirm={() => setIsFinished(true)}
          onClose={() => setIsDiscardSheetOpen(false)}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  input: {
    minHeight: 140,
    maxHeight: 240,
    padding: CARD_PADDING,
    paddingTop: CARD_PADDING,
    borderWidth: 1.5,
    borderRadius: CARD_RADIUS,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
    textAlignVertical: 'top',
  },
  feedback: {
    flexDirection: 'row',
    columnGap: 12,
    paddingHorizontal: 4,
    paddingTop: 8,
  },
  messages: { flex: 1 },
});

export default EditFactScreen;
