import { useTranslation } from "react-i18next";

import { ListRow, ListSection } from "@/components/ui";
import { STAFF_ROLES } from "@/lib/staff/review";

export function RolePicker({ value, onChange }) {
  const { t } = useTranslation();
  const label = t("staff.fields.role");
  return (
    <ListSection title={label} role="radiogroup" aria-label={label}>
      {STAFF_ROLES.map((role) => (
        <ListRow
          key={role}
          role="radio"
          aria-checked={role === value}
          icon={role === value ? "check-circle" : "circle"}
          iconColor={role === value ? "link" : "foreground-muted"}
          title={t(`common.roles.${role}`)}
          subtitle={t(`staff.team.roleDescriptions.${role}`)}
          accessory="none"
          onPress={() => role === value || onChange(role)}
        />
      ))}
    </ListSection>
  );
}
