import { memo, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS, usePalette } from '../../context/theme';
import type { SubtitleLine } from '../../engine/types';
import AppText from '../AppText';
import Icon from '../Icon';
import SuggestionText from '../SuggestionText';

interface SubtitleBubbleProps {
  line: SubtitleLine;
}

const SubtitleBubble: FC<SubtitleBubbleProps> = ({ line }) => {
  const palette = usePalette();
  const isLearner = line.speaker === 'user';

  return (
    <View style={[styles.line, isLearner && styles.learnerLine]}>
      <View
        style={[
          styles.bubble,
          isLearner ? styles.learnerBubble : styles.companionBubble,
          { backgroundColor: isLearner ? palette.button : palette.card },
        ]}
      >
        <AppText
          testID={`line-${line.speaker}`}
          variant="subtitle"
          color={isLearner ? 'onButton' : 'text'}
        >
          {line.text}
        </AppText>
        {!!line.gloss && (
          <View style={[styles.gloss, { borderColor: palette.onButtonBorder }]}>
            <Icon name="language" size={15} color="onButton" />
            <AppText
              testID="line-gloss"
              variant="detail"
              color="onButton"
              style={styles.noteText}
            >
              {line.gloss}
            </AppText>
          </View>
        )}
      </View>
      {line.correction && (
        <View
          style={[
            styles.correction,
            { backgroundColor: palette.correctionTint },
          ]}
        >
          <Icon name="sparkles" size={15} color="correction" />
          <SuggestionText
            testID="line-correction"
            correction={line.correction}
            variant="detail"
            color="correction"
            style={styles.noteText}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', gap: 6, paddingVertical: 6 },
  learnerLine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: 15,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  learnerBubble: { borderBottomRightRadius: 6 },
  companionBubble: { borderBottomLeftRadius: 6 },
  gloss: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: 8,
    paddingTop: 6,
    borderTopWidth: 1,
  },
  correction: {
    maxWidth: '86%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 14,
  },
  noteText: { flexShrink: 1 },
});

export default memo(SubtitleBubble);
