import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '@app/theme';
import HeaderSurface from './HeaderSurface';
import IconButton from './IconButton';
import Text from './Text';
import TightSpace from './TightSpace';

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  /** Buttons at the end of the title's line. */
  trailing?: ReactNode;
  /** Shown under the title. */
  children?: ReactNode;
}

const ScreenHeader = ({
  title,
  onBack,
  trailing,
  children,
}: ScreenHeaderProps) => {
  const { t } = useTranslation();
  return (
    <HeaderSurface>
      <TightSpace style={styles.line}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('back')}
            tone="translucent"
            onPress={onBack}
          />
        )}
        <View style={styles.title}>
          {title !== undefined && (
            <Text role="heading" variant="title" color="onPrimary">
              {title}
            </Text>
          )}
        </View>
        {trailing}
      </TightSpace>
      {children}
    </HeaderSurface>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
  },
  title: { flex: 1 },
});

export default ScreenHeader;
