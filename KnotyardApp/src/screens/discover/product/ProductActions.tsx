import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Product } from '@knotyard/contract/api/products';
import { websitePaths } from '@knotyard/contract/website';
import { Button } from '../../../components/Button';
import { useViewerId } from '../../../hooks/useSession';
import { useWebsite } from '../../../hooks/useWebsite';
import { layout } from '../../../styles/layout';
import { findLiveLaunch } from '../../../utils/findLiveLaunch';
import { Upvote } from '../../shared/Upvote';

interface ProductActionsProps {
  product: Product;
}

export const ProductActions: React.FC<ProductActionsProps> = ({ product }) => {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const { openLink, openWebsite } = useWebsite();
  const launch = findLiveLaunch(product.launches);

  return (
    <>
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
      {product.ownerId === viewerId && (
        <Button
          variant="outlined"
          icon="pen"
          label={t('product.edit')}
          onPress={() => openWebsite(websitePaths.editProduct(product.id))}
        />
      )}
    </>
  );
};
