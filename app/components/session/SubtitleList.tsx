import { memo, useState, type FC } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { PAGE_MARGIN } from '../../context/theme';
import type { SubtitleLine } from '../../engine/types';
import SubtitleBubble from './SubtitleBubble';

interface SubtitleListProps {
  /** Oldest first. */
  lines: readonly SubtitleLine[];
}

const SCROLLED_UP_OFFSET = 40;

const renderLine: ListRenderItem<SubtitleLine> = ({ item }) => (
  <SubtitleBubble line={item} />
);

/** Inverted, so offset 0 follows the newest line however many arrived while the phone was locked. */
const SubtitleList: FC<SubtitleListProps> = ({ lines }) => {
  const [isScrolledUp, setIsScrolledUp] = useState(false);

  return (
    <FlatList
      inverted
      tabIndex={0}
      data={[...lines].reverse()}
      keyExtractor={line => String(line.id)}
      renderItem={renderLine}
      windowSize={7}
      maintainVisibleContentPosition={
        isScrolledUp ? { minIndexForVisible: 0 } : undefined
      }
      onScroll={event =>
        setIsScrolledUp(event.nativeEvent.contentOffset.y > SCROLLED_UP_OFFSET)
      }
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN },
});

export default memo(SubtitleList);
