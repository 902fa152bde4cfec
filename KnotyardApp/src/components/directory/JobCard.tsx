import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Job } from '@knotyard/contract/api/directory';
import type { ProductSummary } from '@knotyard/contract/api/products';
import { radius, size, space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import { formatMoneyRange } from '../../utils/formatMoneyRange';
import { formatPercent } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/joinDetails';
import { Amount } from '../Amount';
import { Card } from '../Card';
import { getTrendStyle } from '../getTrendStyle';
import { Icon } from '../Icon';
import { Logo } from '../Logo';
import { MrrBadge } from '../MrrBadge';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsStacked } from '../useIsNarrow';
import { EntryHeading } from './EntryHeading';

interface JobCardProps {
  job: Job;
  /** In the upper right corner. */
  menu: React.ReactNode;
  onOpenCompany: (company: ProductSummary) => void;
  onApply: (url: string) => void;
}

export const JobCard: React.FC<JobCardProps> = ({
  job,
  menu,
  onOpenCompany,
  onApply,
}) => {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { title, company, currency, location } = job;
  const growth = company.mrrGrowthPct;
  const remoteNote =
    job.remote && !/remote/i.test(location) && t('directory.jobs.remote');

  return (
    <Card flush>
      <EntryHeading
        logo={<Logo name={company.name} url={company.logoUrl} />}
        title={title}
        subtitle={joinDetails([company.name, location, remoteNote])}
        trailing={<View style={styles.menuSpace} />}
        onPress={() => onOpenCompany(company)}
      />
      <View style={styles.menu}>{menu}</View>
      <View style={styles.body}>
        <Amount
          value={formatMoneyRange(
            job.payMinCents,
            job.payMaxCents,
            currency,
            job.currencyDigits,
          )}
          unit={t(`directory.jobs.per.${job.period}`, { currency })}
        />
        <View style={!isStacked && layout.row}>
          <View
            style={[layout.wrap, styles.evidence, !isStacked && layout.fill]}>
            <MrrBadge named cents={company.verifiedMrr} />
            {growth !== null && (
              <Pill
                tone={getTrendStyle(growth, 0).tone}
                label={t('common.growth', {
                  percent: formatPercent(growth, 0),
                })}
              />
            )}
            {!company.revenueVerified && (
              <Pill label={t('directory.jobs.unverified')} />
            )}
          </View>
          <Touchable
            role="link"
            aria-label={t('directory.jobs.applyFor', {
              title,
              company: company.name,
            })}
            onPress={() => onApply(job.applyUrl)}
            style={styles.apply}>
            <Text variant="label">{t('directory.jobs.apply')}</Text>
            <Icon name="arrow-up-right-from-square" size={13} tone="muted" />
          </Touchable>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: 6, right: space.xxs },
  menuSpace: { width: space.md },
  body: { paddingHorizontal: space.md, paddingBottom: space.xxs },
  evidence: { paddingVertical: space.xs },
  apply: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    minHeight: size.target,
    marginRight: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
