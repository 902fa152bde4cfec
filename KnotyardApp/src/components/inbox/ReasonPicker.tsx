import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type ReportReason,
  reportReason,
} from '@knotyard/contract/api/reports';
import { radius, space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ReasonPickerProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export const ReasonPicker: React.FC<ReasonPickerProps> = ({
  value,
  onChange,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('reports.reason')}
      style={styles.group}>
      {reportReason.options.map(reason => (
        <Touchable
          key={reason}
          role="radio"
          aria-checked={reason === value}
          onPress={() => onChange(reason)}
          style={[styles.choice, reason === value && styles.chosen]}>
          <View style={[styles.ring, reason === value && styles.filledRing]} />
          <View style={layout.fill}>
            <Text variant="rowTitle">{t(`reports.reasons.${reason}`)}</Text>
            <Text variant="caption" tone="muted">
              {t(`reports.examples.${reason}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  group: { gap: space.xs },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.button,
  },
  chosen: { borderColor: colors.link, backgroundColor: colors.linkTint },
  ring: {
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 10,
  },
  filledRing: { borderWidth: 6, borderColor: colors.link },
}));
