import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ContentColumn, Icon, Text } from "@/components/ui";
import { playSelectionHaptic } from "@/lib/haptics";
import { LAYOUT } from "@/lib/theme/tokens";

const TABS_BY_ROUTE_NAME = {
  index: { labelKey: "verdicts", icon: "home" },
  search: { labelKey: "search", icon: "search" },
  report: { labelKey: "report", icon: "plus", isRaised: true },
  drafts: { labelKey: "drafts", icon: "file-text" },
  settings: { labelKey: "settings", icon: "settings" },
};

const RAISED_SHADOW = { boxShadow: "0 3px 8px rgba(14, 11, 28, 0.28)" };

function Tab({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const { labelKey, icon, isRaised } = TABS_BY_ROUTE_NAME[routeName];
  const label = t(`common.tabs.${labelKey}`);
  const color = isSelected ? "link" : "foreground-muted";

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="flex-1 items-center justify-end gap-[3px] pb-1.5 active:opacity-70"
      style={{ marginTop: isRaised ? -LAYOUT.raisedTabOverhang : 0 }}
    >
      {isRaised ? (
        <View
          className="h-12 w-12 items-center justify-center rounded-full bg-primary"
          style={RAISED_SHADOW}
        >
          <Icon name={icon} size={26} color="primary-foreground" />
        </View>
      ) : (
        <Icon name={icon} size={23} color={color} />
      )}
      {/* Five labels fill a 320 pt bar, so large text uses the large content viewer instead. */}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        className="tracking-[-0.2px]"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  function selectTab(route, isSelected) {
    playSelectionHaptic();
    // A list scrolls to its top on this event when its tab is already selected.
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="navigation"
      className="border-t border-border bg-surface"
      style={{
        height: LAYOUT.tabBarHeight + insets.bottom,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <ContentColumn role="tablist" className="flex-1 flex-row">
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => selectTab(route, index === state.index)}
          />
        ))}
      </ContentColumn>
    </View>
  );
}
