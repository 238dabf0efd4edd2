import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Heart from 'lucide-react-native/icons/heart';
import List from 'lucide-react-native/icons/list';
import FoldedMap from 'lucide-react-native/icons/map';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '@components/Icon';
import Text from '@components/Text';
import TightSpace from '@components/TightSpace';
import Touchable from '@components/Touchable';
import { radius, spacing, useTheme } from '../theme';

const tabs = [
  { name: 'Map', icon: FoldedMap },
  { name: 'List', icon: List },
  { name: 'Saved', icon: Heart },
  { name: 'Meals', icon: NotebookPen },
  { name: 'Settings', icon: Settings },
] as const;

const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.line,
    paddingBottom: insets.bottom,
  };

  const open = (name: string) => {
    // A list listens for this event to scroll to its top.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <TightSpace role="tablist" style={[styles.bar, surface]}>
      {tabs.map(({ name, icon }) => {
        const isOpen = state.routes[state.index]?.name === name;
        const color = isOpen ? 'primary' : 'quietText';
        const backgroundColor = isOpen ? colors.primaryTint : colors.card;
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isOpen}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => open(name)}
            style={styles.tab}
          >
            <View style={[styles.highlight, { backgroundColor }]}>
              <Icon glyph={icon} color={color} size={22} />
            </View>
            <Text centered variant="tiny" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </TightSpace>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.hair,
    paddingVertical: spacing.sm - spacing.hair,
  },
  highlight: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});

export default TabBar;
