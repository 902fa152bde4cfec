import React from 'react';
import { useTranslation } from 'react-i18next';
import { DetailPage } from '../../components/DetailPage';
import { MarkdownReader } from '../../components/MarkdownReader/MarkdownReader';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Shimmer } from '../../components/Shimmer';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useStackReport } from '../../hooks/useStackReports';
import { useWebsite } from '../../hooks/useWebsite';
import type { ScreenProps } from '../../types/routes';

const ReportSkeleton: React.FC = () => (
  <Skeleton>
    <Shimmer height={28} />
    <Shimmer width="55%" height={28} />
    <Shimmer />
    <Shimmer />
    <Shimmer width="70%" />
    <Shimmer height={200} />
  </Skeleton>
);

export const StackReportScreen: React.FC<ScreenProps<'StackReport'>> = ({
  route,
}) => {
  const { t } = useTranslation();
  const { openLink } = useWebsite();
  const report = useStackReport(route.params.id);

  return (
    <>
      <ScreenHeader back title={t('stacks.reports.one')} />
      <DetailPage read={report} skeleton={<ReportSkeleton />}>
        {({ title, body }) => (
          <>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <MarkdownReader markdown={body} onOpenLink={openLink} />
          </>
        )}
      </DetailPage>
    </>
  );
};
