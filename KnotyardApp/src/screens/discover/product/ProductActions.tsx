import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Product } from '@knotyard/contract/api/products';
import { websitePaths } from '@knotyard/contract/website';
import { Button } from '../../../components/Button';
import { useSession, useViewerId } from '../../../hooks/useSession';
import { useWebsite } from '../../../hooks/useWebsite';
import { layout } from '../../../styles/layout';
import { Upvote } from '../../shared/Upvote';
import { liveLaunchOf } from './liveLaunch';

interface ProductActionsProps {
  product: Product;
}

export const ProductActions: React.FC<ProductActionsProps> = ({ product }) => {
  const { t } = useTranslation();
  const { openLink } = useWebsite();
  const launch = liveLaunchOf(product);

  return (
    <View style={layout.grid}>
      <Button
        label={t('product.visit')}
        onPress={() => openLink(product.websiteUrl)}
        style={layout.fill}
      />
      {launch && (
        <Upvote
          targetType="launch"
          target={launch}
          name={product.name}
          ownerId={product.ownerId}
        />
      )}
    </View>
  );
};

export const MessageFounder: React.FC<ProductActionsProps> = ({
  product: { id, ownerId },
}) => {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const { requestSignIn } = useSession();
  const { openWebsite } = useWebsite();

  const write = (): Promise<void> =>
    openWebsite(websitePaths.newConversation(ownerId, id));
  const signInFirst = (): void =>
    requestSignIn({ reason: t('product.signInToMessage'), onSignedIn: write });

  return (
    viewerId !== ownerId && (
      <Button
        variant="outlined"
        icon="paper-plane"
        label={t('product.message')}
        onPress={viewerId ? write : signInFirst}
      />
    )
  );
};
