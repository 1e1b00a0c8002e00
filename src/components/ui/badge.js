import { View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";
import { TONE_BACKGROUNDS } from "./tones";

export function Badge({ label, tone = "neutral", icon }) {
  return (
    // The outer row keeps the pill at its own width inside a column, and centered inside a row.
    <View className="shrink flex-row">
      <View
        className={`shrink flex-row items-center gap-1.5 rounded-field px-2.5 py-1 ${TONE_BACKGROUNDS[tone]}`}
      >
        {icon ? <Icon name={icon} size={14} isInline color={tone} /> : null}
        <Text variant="metaStrong" color={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
