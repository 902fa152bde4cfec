import React, { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { useSession, useViewerId } from '../../hooks/useSession';

interface SignedInOnlyProps extends Omit<EmptyStateProps, 'action'> {
  children: React.ReactNode;
}

/** Its children, mounted afresh for each account; for a visitor, a prompt. */
export const SignedInOnly: React.FC<SignedInOnlyProps> = ({
  children,
  ...prompt
}) => {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const { requestSignIn } = useSession();

  return viewerId ? (
    <Fragment key={viewerId}>{children}</Fragment>
  ) : (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        {...prompt}
        action={{ label: t('common.signIn'), onPress: requestSignIn }}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
