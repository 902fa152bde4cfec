import React, { useEffect, useMemo, useRef, useState } from 'react';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type {
  Conversation,
  Message,
  OutgoingMessage,
} from '@knotyard/contract/api/inbox';
import { brand, size, space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import type { Paging } from '../../types/reads';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { RetryRow } from '../RetryRow';
import { otherPartyName } from './otherPartyName';
import { TranscriptLine } from './TranscriptLine';
import { type Line, lineInFlight, toLines } from './transcriptLines';

const FOLLOW_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

interface TranscriptProps {
  conversation: Conversation;
  /** Newest first. */
  messages: Message[];
  inFlight: OutgoingMessage | undefined;
  paging: Paging;
}

const renderLine: ListRenderItem<Line> = ({ item }) => (
  <TranscriptLine {...item} />
);

export const Transcript: React.FC<TranscriptProps> = ({
  conversation,
  messages,
  inFlight,
  paging: { hasMore, isLoadingMore, moreError, loadMore },
}) => {
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const list = useRef<FlashListRef<Line>>(null);
  const [isFarBack, setIsFarBack] = useState(false);

  const [viewerId] = conversation.participantIds;
  const otherName = otherPartyName(conversation);
  const lines = useMemo(
    () => [
      ...toLines(messages, viewerId, otherName),
      ...(inFlight ? [lineInFlight(inFlight)] : []),
    ],
    [inFlight, messages, otherName, viewerId],
  );

  useEffect(() => {
    if (inFlight) {
      list.current?.scrollToEnd({ animated });
    }
  }, [animated, inFlight]);

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    setIsFarBack(
      contentSize.height - contentOffset.y > layoutMeasurement.height * 1.5,
    );
  };

  return (
    <View style={layout.fill}>
      <FlashList
        ref={list}
        tabIndex={0}
        data={lines}
        keyExtractor={({ id }) => id}
        renderItem={renderLine}
        maintainVisibleContentPosition={FOLLOW_NEWEST}
        onStartReached={moreError ? undefined : loadMore}
        onScroll={handleScroll}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={[styles.earlier, !moreError && styles.centered]}>
            {moreError ? (
              <RetryRow error={moreError} onRetry={loadMore} />
            ) : (
              hasMore && (
                <Chip
                  label={t(isLoadingMore ? 'common.loading' : 'inbox.earlier')}
                  disabled={isLoadingMore}
                  onPress={loadMore}
                />
              )
            )}
          </View>
        }
      />
      {isFarBack && (
        <View style={styles.toNewest}>
          <IconButton
            icon="arrow-down"
            label={t('inbox.toNewest')}
            onPress={() => list.current?.scrollToEnd({ animated })}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Of one height with or without its chip, so that the last page moves nothing.
  earlier: {
    justifyContent: 'flex-end',
    minHeight: size.button,
    paddingHorizontal: space.gutter,
  },
  centered: { alignItems: 'center' },
  toNewest: {
    position: 'absolute',
    right: space.md,
    bottom: space.xs,
    borderRadius: size.target / 2,
    boxShadow: brand.cardShadow,
  },
});
