import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useFeedback } from '../../components/feedback';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { BORDER_WIDTH, COLORS, CONTENT_COLUMN, MIN_TOUCH_SIZE, RADII, SPACING } from '../../components/theme';

const TABS_BY_ROUTE_NAME: Record<string, { label: string; icon: IconName }> = {
  index: { label: 'Home', icon: 'house-fill' },
  certificates: { label: 'Certificates', icon: 'medal-fill' },
};

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const playFeedback = useFeedback();

  function selectTab(routeKey: string): void {
    playFeedback('tap');
    navigateToTab(routeKey);
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View role="tablist" style={styles.tabList}>
        {state.routes.map((route, index) => {
          const tab = TABS_BY_ROUTE_NAME[route.name];
          if (!tab) throw new Error(`TABS_BY_ROUTE_NAME has no entry for route "${route.name}"`);
          const isSelected = index === state.index;
          const color = isSelected ? COLORS.primary : COLORS.textSecondary;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={tab.label}
              aria-selected={isSelected}
              onPress={() => selectTab(route.key)}
              style={({ pressed }) => [styles.tab, isSelected && styles.selected, pressed && styles.pressed]}
            >
              <Icon name={tab.icon} size={26} color={color} />
              <Text variant="label" color={color}>
                {tab.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTH,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  tabList: { ...CONTENT_COLUMN, flexDirection: 'row', gap: SPACING.sm },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.button,
  },
  selected: { backgroundColor: COLORS.primaryTint },
  pressed: { backgroundColor: COLORS.primaryTintEdge },
});
