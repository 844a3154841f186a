import { Tabs } from "expo-router/js-tabs";
import type { ComponentProps, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useNewInsightCount } from "../../lib/insights/use-new-insight-count";
import { useOpenTaskCount } from "../../lib/tasks/use-open-task-count";
import { FONT } from "../../lib/theme/metrics";
import { themedStyles, usePalette } from "../../lib/theme/themed-styles";
import { Icon } from "../ui/icon";
import { screenLayout } from "./screen-layout";

const BAR_HEIGHT = 60;

type TabOptions = NonNullable<ComponentProps<typeof Tabs.Screen>["options"]>;

function tab(
  title: string,
  icon: "map" | "list" | "clipboard" | "golf" | "bulb",
  count = 0,
): TabOptions {
  return {
    title,
    tabBarAccessibilityLabel: count > 0 ? `${title}, ${count}` : title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        ink={focused ? "brand" : "secondary"}
      />
    ),
    ...(count > 0 && { tabBarBadge: count > 99 ? "99+" : count }),
  };
}

export function MainTabs(): ReactNode {
  const styles = useStyles();
  return (
    <Tabs
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: usePalette().secondary,
        tabBarStyle: { height: BAR_HEIGHT + useSafeAreaInsets().bottom, paddingTop: 3 },
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      <Tabs.Screen name="index" options={tab("Map", "map")} />
      <Tabs.Screen name="vehicles" options={tab("Vehicles", "list")} />
      <Tabs.Screen name="tasks" options={tab("Tasks", "clipboard", useOpenTaskCount())} />
      <Tabs.Screen name="spots" options={tab("Spots", "golf")} />
      <Tabs.Screen name="insights" options={tab("Insights", "bulb", useNewInsightCount())} />
    </Tabs>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 15 },
  badge: { start: 20, end: "auto", fontFamily: FONT.bold, fontSize: 11, color: palette.onFill },
}));
