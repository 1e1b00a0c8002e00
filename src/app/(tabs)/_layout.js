import { Tabs } from "expo-router/js-tabs";

import { TabBar } from "@/components/root/tab-bar";
import { IsInsideTabsContext } from "@/hooks/use-bottom-inset";

export default function TabsLayout() {
  return (
    <IsInsideTabsContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="search" />
        <Tabs.Screen name="report" />
        <Tabs.Screen name="drafts" />
        <Tabs.Screen name="settings" />
      </Tabs>
    </IsInsideTabsContext>
  );
}
