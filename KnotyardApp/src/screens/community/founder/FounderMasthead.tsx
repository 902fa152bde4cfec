import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person, Role } from '@knotyard/contract/api/people';
import { brand, space } from '@knotyard/contract/tokens';
import { sharedPaths } from '@knotyard/contract/website';
import { IconButton } from '../../../components/IconButton';
import { Logo } from '../../../components/Logo';
import { Masthead } from '../../../components/Masthead';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useWebsite } from '../../../hooks/useWebsite';
import { layout } from '../../../styles/layout';
import { ReportMenu } from '../../shared/ReportMenu/ReportMenu';

interface FounderMastheadProps {
  person?: Person;
  role?: Role;
}

export const FounderMasthead: React.FC<FounderMastheadProps> = ({
  person,
  role,
}) => {
  const { t } = useTranslation();
  const { sharePage } = useWebsite();
  if (!person) {
    return <Masthead back title={t('community.founder.role.founder')} />;
  }
  const { id, displayName, handle, avatarUrl } = person;

  return (
    <Masthead
      back
      actions={
        <>
          <IconButton
            icon="arrow-up-from-bracket"
            label={t('common.share')}
            onPress={() => sharePage(displayName, sharedPaths.founder(id))}
          />
          <ReportMenu
            targetType="person"
            targetId={id}
            name={displayName}
            person={person}
          />
        </>
      }>
      <View style={styles.identity}>
        <View style={styles.ring}>
          <Logo round size={60} name={displayName} url={avatarUrl} />
        </View>
        <View style={layout.shrink}>
          <Text role="heading" variant="section" numberOfLines={3}>
            {displayName}
          </Text>
          <View style={layout.wrap}>
            <Text numberOfLines={1} style={layout.shrink}>
              {t('community.handle', { handle })}
            </Text>
            {role && (
              <Pill
                icon={role === 'founder' ? undefined : 'circle-check'}
                label={t(`community.founder.role.${role}`)}
              />
            )}
          </View>
        </View>
      </View>
    </Masthead>
  );
};

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ring: { padding: 2, borderRadius: '50%', backgroundColor: brand.white },
});
