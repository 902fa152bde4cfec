import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Masthead } from '../../components/Masthead';
import { Menu } from '../../components/Menu/Menu';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { layout } from '../../styles/layout';
import { useWebsiteAction } from '../shared/useWebsiteAction';
import { ArticleList } from './sections/ArticleList';
import { Leaderboards } from './sections/Leaderboards';
import { MilestoneFeed } from './sections/MilestoneFeed';
import { ShippingFeed } from './sections/ShippingFeed';
import { ThreadList } from './sections/ThreadList';

const SECTIONS = {
  articles: ArticleList,
  threads: ThreadList,
  shipping: ShippingFeed,
  milestones: MilestoneFeed,
  leaderboards: Leaderboards,
};
type SectionName = keyof typeof SECTIONS;

export const CommunityScreen: React.FC = () => {
  const { t } = useTranslation();
  const newThreadAction = useWebsiteAction('newThread');
  const newArticleAction = useWebsiteAction('newArticle');
  const isOffline = useIsOffline();
  const [section, setSection] = useState<SectionName>('threads');
  const ChosenSection = SECTIONS[section];

  return (
    <>
      <Masthead
        title={t('tabs.Community')}
        actions={
          <Menu
            icon="pen-to-square"
            label={t('community.write')}
            items={[
              { ...newThreadAction, icon: 'comments', disabled: isOffline },
              { ...newArticleAction, icon: 'pen-nib', disabled: isOffline },
            ]}
          />
        }
      />
      <View style={[layout.gutter, styles.tabs]}>
        <UnderlineTabs
          label={t('community.sections.label')}
          choices={(Object.keys(SECTIONS) as SectionName[]).map(value => ({
            value,
            label: t(`community.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      </View>
      <ChosenSection />
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingTop: space.xs, paddingBottom: space.xxs },
});
