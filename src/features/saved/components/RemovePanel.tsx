import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '@app/theme';
import Icon from '@components/Icon';
import Text from '@components/Text';

/** What a swipe uncovers behind a row. */
const RemovePanel = () => {
  const { t } = useTranslation('saved');
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.panel, { backgroundColor: colors.primaryFill }]}
    >
      <Icon glyph={Trash} color="onPrimary" />
      <Text variant="label" color="onPrimary">
        {t('remove')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});

export default RemovePanel;
