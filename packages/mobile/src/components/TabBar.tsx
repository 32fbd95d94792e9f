import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Bus from 'lucide-react-native/icons/bus';
import Compass from 'lucide-react-native/icons/compass';
import Navigation from 'lucide-react-native/icons/navigation';
import Settings from 'lucide-react-native/icons/settings';
import { Platform, StyleSheet, View } from 'react-native';
import { useAccessibility } from '../context/AccessibilityContext';
import { useTheme } from '../context/ThemeContext';
import type { TabParamList } from '../navigation/types';
import { radii, spacing, targets } from '../theme/metrics';
import { FONT_FAMILIES } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const TAB_ICONS: Record<string, IconComponent> = {
  Navigate: Navigation,
  Explore: Compass,
  Transit: Bus,
  Saved: Bookmark,
  Settings,
} satisfies Record<keyof TabParamList, IconComponent>;

/** iOS has no tab trait; VoiceOver reads a button inside a tab bar as a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

interface TabProps {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, isSelected, onPress }: TabProps) {
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  const color = isSelected ? 'primary' : 'textSecondary';
  const pillFill = {
    backgroundColor: isSelected ? colors.primaryTint : colors.card,
  };

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isLargeText && [styles.textTab, pillFill]]}
    >
      {!isLargeText && (
        <View style={[styles.pill, pillFill]}>
          <Icon icon={icon} color={color} />
        </View>
      )}
      <AppText
        variant="tab"
        color={color}
        style={isSelected ? styles.selectedLabel : styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** At large text, five labels do not fit on one line, so the tabs wrap and drop their icons. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { colors } = useTheme();
  return (
    <View
      accessibilityRole={TAB_BAR_ROLE}
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.xs),
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={descriptors[route.key].options.title ?? route.name}
          icon={TAB_ICONS[route.name]}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: 6,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
  },
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    minHeight: targets.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textTab: {
    minWidth: '30%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { fontFamily: FONT_FAMILIES.medium },
  selectedLabel: { fontFamily: FONT_FAMILIES.extraBold },
});
