import React from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@knotyard/contract/tokens';
import { Transcript } from '../../components/inbox/Transcript';
import { TranscriptSkeleton } from '../../components/inbox/TranscriptSkeleton';
import { useNativeViews } from '../../components/nativeViews';
import { Notice } from '../../components/Notice';
import { PinnedControls } from '../../components/PinnedControls';
import { ReadFallback } from '../../components/ReadFallback';
import { RetryRow } from '../../components/RetryRow';
import { Text } from '../../components/Text';
import { useConversation, useMarkRead } from '../../hooks/useConversations';
import { useMessageInFlight } from '../../hooks/useDrafts';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import type { ScreenProps } from '../../types/routes';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MembersOnly } from './MembersOnly';

const WASH_ANGLE = 160;

export const ConversationScreen: React.FC<ScreenProps<'Conversation'>> = ({
  route,
}) => {
  const { id } = route.params;
  const { t } = useTranslation();
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { Gradient } = useNativeViews();

  const read = useConversation(id);
  const { conversation, data: messages } = read;
  const inFlight = useMessageInFlight(id, messages);
  useMarkRead(id, messages);

  return (
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={layout.fill}>
      <ConversationHeader conversation={conversation} />
      <MembersOnly>
        <View style={[layout.fill, { paddingBottom: bottom + space.sm }]}>
          <Gradient
            colors={[colors.linkTint, colors.washEnd]}
            angle={WASH_ANGLE}
            style={StyleSheet.absoluteFill}
          />
          <PinnedControls read={read}>
            {messages && read.error && !read.isOffline ? (
              <RetryRow error={read.error} onRetry={read.refresh} />
            ) : (
              conversation?.state === 'reported' && (
                <Notice
                  icon="flag"
                  title={t('inbox.reported')}
                  detail={t('inbox.reportedDetail')}
                />
              )
            )}
          </PinnedControls>

          {conversation && messages ? (
            <Transcript
              key={id}
              conversation={conversation}
              messages={messages}
              inFlight={inFlight}
              paging={read}
            />
          ) : (
            <View style={styles.fallback}>
              <ReadFallback read={read} skeleton={<TranscriptSkeleton />} />
            </View>
          )}

          {conversation?.canReply && <Composer conversationId={id} />}
          {conversation?.canReply === false && (
            <Text centered tone="muted" style={styles.closed}>
              {t('inbox.closed')}
            </Text>
          )}
        </View>
      </MembersOnly>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fallback: { flex: 1, padding: space.gutter },
  closed: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
