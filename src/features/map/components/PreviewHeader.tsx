import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, TOUCH_TARGET, useTheme } from '@app/theme';
import Text from '@components/Text';
import Touchable from '@components/Touchable';
import type { Preview } from '../hooks/usePreview';
import Bearing from './Bearing';

interface PreviewHeaderProps {
  preview: Preview;
  onClose: () => void;
}

/** The grip is a button too, for those who cannot swipe the card away. */
const PreviewHeader = ({ preview, onClose }: PreviewHeaderProps) => {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { lead, places, guideFrom } = preview;
  return (
    <View>
      <Touchable
        aria-label={t('preview.close')}
        onPress={onClose}
        style={styles.handle}
      >
        <View style={[styles.grip, { backgroundColor: colors.line }]} />
      </Touchable>
      {guideFrom && <Bearing from={guideFrom} to={lead} />}
      {places.length > 1 && (
        <Text
          role="heading"
          variant="captionStrong"
          color="quietText"
          style={styles.title}
        >
          {t('preview.building', { places: places.length })}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    zIndex: 1,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginBottom: spacing.md - TOUCH_TARGET,
    paddingTop: spacing.sm,
  },
  grip: { height: 4, borderRadius: radius.pill },
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});

export default PreviewHeader;
