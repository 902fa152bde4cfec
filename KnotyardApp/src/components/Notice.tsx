import React from 'react';
import { View } from 'react-native';
import { radius, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  title: string;
  detail?: string;
}

export const Notice: React.FC<NoticeProps> = ({ icon, title, detail }) => {
  const styles = useStyles();
  return (
    <View accessible role="status" style={styles.notice}>
      <Icon name={icon} size={14} />
      <View style={[layout.wrap, layout.fill]}>
        <Text variant="label" style={layout.shrink}>
          {title}
        </Text>
        {detail ? (
          <Text tone="muted" style={layout.shrink}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: radius.control,
    backgroundColor: colors.noticeTint,
  },
}));
