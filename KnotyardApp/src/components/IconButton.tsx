import React from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { size } from '@knotyard/contract/tokens';
import { themedStyles } from '../styles/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** An unread count. */
  badge?: number;
  /** No disc behind the icon. */
  plain?: boolean;
  disabled?: boolean;
}

export const IconButton: React.FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  badge = 0,
  plain,
  disabled,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Touchable
        aria-label={
          badge ? t('common.withUnread', { label, count: badge }) : label
        }
        disabled={disabled}
        onPress={onPress}
        style={[styles.button, !plain && styles.disc]}>
        <Icon
          name={icon}
          size={plain ? 16 : 18}
          tone={plain ? 'muted' : 'ink'}
        />
      </Touchable>
      <CountBadge count={badge} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
  },
  disc: { backgroundColor: colors.well },
}));
