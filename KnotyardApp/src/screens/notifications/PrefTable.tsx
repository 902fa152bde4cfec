import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type NotificationChannel,
  notificationKind,
  type NotificationPref,
} from '@knotyard/contract/api/notifications';
import { size, space } from '@knotyard/contract/tokens';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useIsStacked } from '../../components/useIsNarrow';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSetNotificationPref } from '../../hooks/useNotifications';
import { layout } from '../../styles/layout';

const CHANNELS: NotificationChannel[] = ['push', 'email'];

interface PrefToggleProps {
  pref: NotificationPref;
  channel: NotificationChannel;
  onEmailNeeded: () => void;
}

const PrefToggle: React.FC<PrefToggleProps> = ({
  pref,
  channel,
  onEmailNeeded,
}) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const save = useSetNotificationPref(channel, onEmailNeeded);
  const wish = save.isPending ? save.variables[channel] : undefined;

  return (
    <Toggle
      label={t('notifications.switchName', {
        kind: t(`notifications.kinds.${pref.kind}`),
        channel: t(`notifications.channels.${channel}`),
      })}
      isOn={wish ?? pref[channel]}
      busy={save.isPending}
      disabled={isOffline}
      onChange={isOn => save.mutate({ kind: pref.kind, [channel]: isOn })}
    />
  );
};

interface PrefTableProps {
  prefs: NotificationPref[];
  onEmailNeeded: () => void;
}

export const PrefTable: React.FC<PrefTableProps> = ({
  prefs,
  onEmailNeeded,
}) => {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const known = prefs.filter(({ kind }) =>
    notificationKind.options.includes(kind),
  );

  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, styles.headings]}>
        {CHANNELS.map(channel => (
          <Text
            key={channel}
            centered
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.4}
            style={styles.heading}>
            {t(`notifications.channels.${channel}`)}
          </Text>
        ))}
      </View>
      {known.map(pref => (
        <View key={pref.kind} style={styles.row}>
          <Text
            variant="reading"
            style={isStacked ? styles.stackedLabel : layout.fill}>
            {t(`notifications.kinds.${pref.kind}`)}
          </Text>
          {CHANNELS.map(channel => (
            <PrefToggle
              key={channel}
              pref={pref}
              channel={channel}
              onEmailNeeded={onEmailNeeded}
            />
          ))}
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  stackedLabel: { width: '100%' },
  headings: { paddingTop: space.sm },
  heading: { width: size.target },
});
