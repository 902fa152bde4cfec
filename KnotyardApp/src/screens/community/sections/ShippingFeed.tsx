import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HeldUnderFinger } from '../../../components/community/HeldUnderFinger';
import { ItemList } from '../../../components/ItemList/ItemList';
import { ProductRow } from '../../../components/ProductRow';
import { Text } from '../../../components/Text';
import { useShipEvents } from '../../../hooks/useFeeds';
import { useOpenProduct } from '../../../hooks/useProducts';
import { formatAgo } from '../../../utils/formatDate';

export const ShippingFeed: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openProduct = useOpenProduct();
  const read = useShipEvents();

  return (
    <HeldUnderFinger value={read.data}>
      {data => (
        <ItemList
          holdsPlace
          read={{ ...read, data }}
          keyOf={({ id }) => id}
          renderItem={({ product, text, createdAt }) => (
            <ProductRow
              product={product}
              badge={
                <Text variant="caption" tone="muted">
                  {formatAgo(createdAt)}
                </Text>
              }
              subtitle={undefined}
              trailing={null}
              onPress={openProduct}>
              <Text>{text}</Text>
            </ProductRow>
          )}
          empty={{
            icon: 'sailboat',
            title: t('community.shipping.emptyTitle'),
            body: t('community.shipping.emptyBody'),
            action: {
              label: t('community.shipping.emptyAction'),
              onPress: () => navigation.navigate('MyListings'),
            },
          }}
        />
      )}
    </HeldUnderFinger>
  );
};
