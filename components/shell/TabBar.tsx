import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useColors } from '@/hooks/useColors';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { MAX_COLUMN_WIDTH, SPACING } from '@/lib/theme/metrics';
import { FONT_FAMILIES } from '@/lib/theme/typography';

const TABS = [
  { routeName: 'index', name: 'month', icon: 'calendar-month' },
  { routeName: 'entries', name: 'entries', icon: 'text-box' },
  { routeName: 'stats', name: 'stats', icon: 'chart-box' },
  { routeName: 'settings', name: 'settings', icon: 'cog' },
] as const;

/** Like a system tab bar, the labels scale less than body text. */
const MAX_FONT_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const activeRouteName = state.routes[state.index]?.name;
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  // The keyboard of a modal above the tabs must not move the screen behind it.
  if (isFocused && isKeyboardVisible) return null;

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, name, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isActive}
              onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
              style={styles.tab}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
              <Typography
                variant="caption"
                color={color}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[styles.label, isActive && styles.activeLabel]}
              >
                {t(`tabs.${name}`)}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.inner, paddingBottom: 6 },
  label: { fontSize: 11 },
  activeLabel: { fontFamily: FONT_FAMILIES.semiBold },
});
