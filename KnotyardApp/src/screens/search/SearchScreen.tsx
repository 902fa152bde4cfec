import React from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { Masthead } from '../../components/Masthead';
import { useSearchText } from '../../hooks/useSearch';
import { layout } from '../../styles/layout';
import { GroupedResults } from './GroupedResults';
import { SearchField } from './SearchField';
import { SearchHome } from './SearchHome';

export const SearchScreen: React.FC = () => {
  const { t } = useTranslation();
  const { typed, query, isTooShort, type, submit } = useSearchText();

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Masthead title={t('tabs.Search')}>
        <SearchField value={typed} onChange={type} onSubmit={submit} />
      </Masthead>
      {query ? (
        <GroupedResults q={query} />
      ) : (
        <SearchHome isQueryTooShort={isTooShort} onSearch={submit} />
      )}
    </KeyboardAvoidingView>
  );
};
