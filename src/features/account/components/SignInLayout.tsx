import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, scaled, spacing, useTheme } from '@app/theme';
import FormScroll from '@components/FormScroll';
import Gradient from '@components/Gradient';
import Logo from '@components/Logo';
import PageScroll from '@components/PageScroll';
import Screen from '@components/Screen';
import Text from '@components/Text';

// The heights, at normal text size, from which the logo and the sentence fit above the form.
const ROOM_FOR_LOGO = 620;
const ROOM_FOR_BODY = 380;

interface SignInLayoutProps {
  /** The button that closes the screen or goes back. */
  exit: ReactNode;
  title: string;
  body: string;
  children: ReactNode;
}

/** The brand above, the form below. The brand gives way as the keyboard takes the room. */
const SignInLayout = ({ exit, title, body, children }: SignInLayoutProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const room = (height - insets.top) / window.fontScale;
  const isBodyAbove = room >= ROOM_FOR_BODY;

  return (
    <Screen style={{ backgroundColor: colors.card }}>
      <PageScroll
        scroller={FormScroll}
        contentContainerStyle={styles.content}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
      >
        <Gradient
          tone="brand"
          style={[styles.brand, { paddingTop: insets.top + spacing.md }]}
        >
          {exit}
          <View style={styles.pitch}>
            {room >= ROOM_FOR_LOGO && <Logo size={scaled(92)} />}
            <Text centered role="heading" variant="title" color="onPrimary">
              {title}
            </Text>
            {isBodyAbove && (
              <Text centered color="onPrimary" style={styles.body}>
                {body}
              </Text>
            )}
          </View>
        </Gradient>
        <View
          style={[
            styles.form,
            {
              backgroundColor: colors.card,
              paddingBottom: insets.bottom + spacing.xl,
            },
          ]}
        >
          {children}
          {!isBodyAbove && (
            <Text centered variant="caption" color="quietText">
              {body}
            </Text>
          )}
        </View>
      </PageScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: radius.sheet + spacing.xl,
  },
  pitch: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  body: { maxWidth: '100%' },
  form: {
    gap: spacing.md,
    marginTop: -radius.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});

export default SignInLayout;
