import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  floatingShadow,
  radius,
  spacing,
  TOUCH_TARGET,
  useTheme,
} from '@app/theme';
import type { Action } from '@utils/action';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import TextButton from './TextButton';

/** True over the map, where a banner needs a shadow to stand out. */
export const BannersFloat = createContext(false);

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: 'info' | 'warning';
  action?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays for as long as it is true. */
const Banner = ({
  icon,
  title,
  message,
  tone = 'info',
  action,
  onDismiss,
  style,
}: BannerProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shadow = useContext(BannersFloat) && floatingShadow;
  const isWarning = tone === 'warning';
  const backgroundColor = isWarning ? colors.warningTint : colors.primaryTint;
  return (
    <View
      role="status"
      style={[styles.banner, { backgroundColor }, shadow, style]}
    >
      <Icon glyph={icon} color={isWarning ? 'warning' : 'primary'} size={18} />
      <View style={styles.content}>
        <View style={styles.message}>
          {!!title && <Text variant="captionStrong">{title}</Text>}
          <Text variant="caption">{message}</Text>
        </View>
        {action && <TextButton {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET - spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  message: {
    flexGrow: 1,
    flexBasis: '45%',
    minWidth: 150,
    paddingVertical: spacing.sm,
  },
  dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});

export default Banner;
