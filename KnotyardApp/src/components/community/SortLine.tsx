import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { PostSort } from '@knotyard/contract/api/threads';
import { radius, size, space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';
import { Text } from '../Text';

interface SortLineProps<Sort> {
  title: string;
  sorts: readonly Sort[];
  value: Sort;
  onChange: (sort: Sort) => void;
}

/** Names a list, and offers its orders. */
export const SortLine = <Sort extends PostSort>({
  title,
  sorts,
  value,
  onChange,
}: SortLineProps<Sort>): React.ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={layout.spread}>
      <Text role="heading" aria-level={2} variant="rowTitle">
        {title}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('community.sort.label')}
        style={styles.sorts}>
        {sorts.map(sort => (
          <Pressable
            key={sort}
            role="radio"
            aria-checked={sort === value}
            onPress={() => onChange(sort)}
            style={({ pressed }) => [styles.target, pressed && layout.pressed]}>
            <View style={[styles.face, sort === value && styles.chosen]}>
              <Text
                centered
                variant="tag"
                tone={sort === value ? 'ink' : 'muted'}>
                {t(`community.sort.${sort as PostSort}`)}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  sorts: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap' },
  target: {
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: size.target,
  },
  face: {
    paddingHorizontal: space.xs + 2,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.well },
}));
