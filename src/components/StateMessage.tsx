import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { radius, spacing, useTheme } from '@app/theme';
import type { Action } from '@utils/action';
import Icon from './Icon';
import PillButton from './PillButton';
import Text from './Text';

export interface StateMessageProps extends Pick<
  ScrollViewProps,
  'refreshControl'
> {
  icon: LucideIcon;
  title: string;
  body?: string;
  action?: Action;
  /** Scrolls with the message, so that it can never crowd the action out. */
  header?: ReactNode;
}

/** Fills a screen that is empty, offline or failed, and says what to do next. */
const StateMessage = ({
  icon,
  title,
  body,
  action,
  header,
  refreshControl,
}: StateMessageProps) => {
  const { colors } = useTheme();
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      {header}
      <View style={styles.content}>
        <View style={[styles.disc, { backgroundColor: colors.primaryTint }]}>
          <Icon glyph={icon} color="primary" size={32} />
        </View>
        <Text centered role="heading" variant="heading">
          {title}
        </Text>
        {body !== undefined && (
          <Text centered color="quietText">
            {body}
          </Text>
        )}
        {action && <PillButton {...action} style={styles.action} />}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  disc: {
    marginBottom: spacing.sm,
    padding: spacing.lg + spacing.xs,
    borderRadius: radius.pill,
  },
  action: { marginTop: spacing.md, minWidth: 160, maxWidth: '100%' },
});

export default StateMessage;
