import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HeldUnderFinger } from '../../../components/community/HeldUnderFinger';
import { ItemList } from '../../../components/ItemList/ItemList';
import { Paragraph } from '../../../components/Paragraph';
import { useShipEvents } from '../../../hooks/useFeeds';
import { FeedRow } from './FeedRow';

export const ShippingFeed: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useShipEvents();

  return (
    <HeldUnderFinger value={read.data}>
      {data => (
        <ItemList
          holdsPlace
          read={{ ...read, data }}
          keyOf={({ id }) => id}
          renderItem={({ product, text, createdAt }) => (
            <FeedRow product={product} timestamp={createdAt}>
              <Paragraph>{text}</Paragraph>
            </FeedRow>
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
