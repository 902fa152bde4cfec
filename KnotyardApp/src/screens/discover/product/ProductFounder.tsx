import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Product } from '@knotyard/contract/api/products';
import { space } from '@knotyard/contract/tokens';
import { Card } from '../../../components/Card';
import { PersonRow } from '../../../components/PersonRow';
import { Section } from '../../../components/Section';
import { useViewerId } from '../../../hooks/useSession';
import { useOpenPage } from '../../../hooks/useSummaries';
import { MessageButton } from '../../shared/MessageButton';

interface ProductFounderProps {
  product: Product;
}

export const ProductFounder: React.FC<ProductFounderProps> = ({
  product: { id, ownerId, owner },
}) => {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const openFounder = useOpenPage('Founder');
  return (
    <Section title={t('product.founder')}>
      <Card flush>
        <PersonRow
          person={owner}
          leadsTo="screen"
          onPress={() => openFounder(owner)}
        />
        {viewerId !== ownerId && (
          <View style={styles.action}>
            <MessageButton
              variant="outlined"
              label={t('product.message')}
              recipientId={ownerId}
              productId={id}
            />
          </View>
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  action: { padding: space.md, paddingTop: 0 },
});
