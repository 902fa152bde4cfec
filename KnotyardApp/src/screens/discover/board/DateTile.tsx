import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { brand, radius, space } from '@knotyard/contract/tokens';
import { useNativeViews } from '../../../components/nativeViews';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDay } from '../../../utils/formatDate';

interface DateTileProps {
  day: string;
  lastDay: string;
  onPick: (day: string) => void;
}

export const DateTile: React.FC<DateTileProps> = ({ day, lastDay, onPick }) => {
  const { t } = useTranslation();
  const { DayPicker } = useNativeViews();
  const [isPicking, setIsPicking] = useState(false);

  const handlePick = (picked: string): void => {
    setIsPicking(false);
    onPick(picked);
  };

  return (
    <>
      <Touchable
        aria-label={t('discover.board.pickDayShowing', { day: formatDay(day) })}
        onPress={() => setIsPicking(true)}
        style={styles.tile}>
        <Text variant="label" style={styles.text}>
          {formatDay(day, 'MMM')}
        </Text>
        <Text variant="section" style={styles.text}>
          {formatDay(day, 'd')}
        </Text>
      </Touchable>
      {isPicking && (
        <DayPicker
          title={t('discover.board.pickDay')}
          day={day}
          lastDay={lastDay}
          onPick={handlePick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    minHeight: 60,
    padding: space.xxs,
    borderRadius: radius.control,
    backgroundColor: brand.ink,
  },
  text: { color: brand.dateTileText },
});
