import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Loading from '@components/Loading';
import StateMessage from '@components/StateMessage';
import { BrowseNotices, useEmptyReason, useMatches } from '@features/browse';
import ResultList from './ResultList';

const Results = () => {
  const { t } = useTranslation('browse');
  const { data, rows, query } = useMatches();
  const emptyReason = useEmptyReason();

  if (emptyReason) {
    const notices = (
      <View style={styles.notices}>
        <BrowseNotices />
      </View>
    );
    return <StateMessage {...emptyReason} header={notices} />;
  }
  return data.status === 'ready' ? (
    <ResultList city={data.index} rows={rows} query={query} />
  ) : (
    <Loading label={t('loading')} />
  );
};

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.lg },
});

export default Results;
