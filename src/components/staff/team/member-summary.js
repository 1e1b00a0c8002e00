import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { Text } from "@/components/ui";
import { selectStaffUser } from "@/lib/store/staff-session-slice";

function getInitials(displayName) {
  const words = displayName.split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]).join("");
}

/** A member's initials, name and role. */
export function MemberSummary({ member }) {
  const { t } = useTranslation();
  const isSelf = useSelector(selectStaffUser).id === member.id;
  const details = [t(`common.roles.${member.role}`), isSelf && t("staff.team.you")];

  return (
    <View className="shrink grow flex-row items-center gap-3">
      <View
        aria-hidden
        className={`h-10 w-10 items-center justify-center rounded-full ${member.isActive ? "bg-link-background" : "bg-neutral-background"}`}
      >
        <Text variant="label" color={member.isActive ? "link" : "neutral"} allowFontScaling={false}>
          {getInitials(member.displayName).toUpperCase()}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong">{member.displayName}</Text>
        <Text variant="meta">{details.filter(Boolean).join(" · ")}</Text>
      </View>
    </View>
  );
}
