import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@knotyard/contract/tokens';
import { Button } from '../../../components/Button';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useReplyOnWebsite } from '../../../hooks/useThreads';
import { themedStyles } from '../../../styles/theme';

interface ReplyBarProps {
  threadId: string;
  onReplied: () => void;
}

export const ReplyBar: React.FC<ReplyBarProps> = ({ threadId, onReplied }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const replyOnWebsite = useReplyOnWebsite(threadId);

  const handleReply = async (): Promise<void> => {
    if (await replyOnWebsite()) {
      onReplied();
    }
  };

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, space.sm) }]}>
      <Button
        icon="reply"
        label={t('community.replies.reply')}
        disabled={isOffline}
        onPress={handleReply}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    paddingTop: space.sm,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
