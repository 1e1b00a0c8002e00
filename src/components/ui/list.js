import { Children, Fragment } from "react";
import { Pressable, View } from "react-native";

import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";

const ACCESSORY_ICONS = { chevron: "chevron-right", external: "external-link" };

export function SectionLabel(props) {
  return <Text role="heading" variant="sectionLabel" {...props} />;
}

/** Groups its children in one card, with a divider between them. */
export function ListSection({ title, children, ...props }) {
  return (
    <View className="gap-2">
      {title ? <SectionLabel className="mt-1">{title}</SectionLabel> : null}
      <Card isPadded={false} {...props}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <View className="h-px bg-border" /> : null}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

/** `accessory` is "chevron", "external" or "none". */
export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = "link",
  titleColor,
  titleLines,
  trailing,
  onPress,
  accessory = onPress ? "chevron" : "none",
  ...props
}) {
  const className = "min-h-[50px] flex-row items-center gap-3 px-4 py-3";
  const content = (
    <>
      {icon ? <Icon name={icon} size={18} color={iconColor} /> : null}
      {/* `trailing` moves under the text when it would leave the text too narrow. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow basis-[136px]">
          <Text color={titleColor} numberOfLines={titleLines}>
            {title}
          </Text>
          {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
      {accessory === "none" ? null : (
        <Icon name={ACCESSORY_ICONS[accessory]} size={17} color="foreground-muted" />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View className={className} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={accessory === "external" ? "link" : "button"}
      onPress={onPress}
      className={`${className} active:bg-link-background`}
      {...props}
    >
      {content}
    </Pressable>
  );
}
