import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProductSummary } from '@knotyard/contract/api/products';
import { palettes } from '@knotyard/contract/tokens';
import { sharedPaths } from '@knotyard/contract/website';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { PaletteContext, useScheme } from '../../../styles/theme';
import { ReportMenu } from '../../shared/ReportMenu/ReportMenu';
import { ShareButton } from '../../shared/ShareButton';

// On the tint, buttons take the card's colour: their own would sink into it.
const ON_TINT = {
  light: { ...palettes.light, well: palettes.light.card },
  dark: { ...palettes.dark, well: palettes.dark.card },
};

interface ProductBarProps {
  product: ProductSummary | undefined;
  showsTitle: boolean;
}

export const ProductBar: React.FC<ProductBarProps> = ({
  product,
  showsTitle,
}) => {
  const { t } = useTranslation();
  const colors = ON_TINT[useScheme()];

  const title = product?.name ?? t('product.title');
  const actions = product && (
    <>
      <ShareButton
        title={product.name}
        path={sharedPaths.product(product.id)}
      />
      <ReportMenu
        targetType="product"
        targetId={product.id}
        name={product.name}
        ownerId={product.ownerId}
      />
    </>
  );

  return (
    <View style={{ backgroundColor: colors.linkTint }}>
      <PaletteContext value={colors}>
        <ScreenHeader
          back
          title={showsTitle || !product ? title : undefined}
          actions={actions}
        />
      </PaletteContext>
    </View>
  );
};
