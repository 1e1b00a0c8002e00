import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { AppBar, Banner, Card, ListRow, ListSection, Screen, ScrollContent } from "@/components/ui";
import { selectStaffUser } from "@/lib/store/staff-session-slice";

import { MemberChangeDialog, PasswordResetDialog } from "./member-dialogs";
import { MemberSummary } from "./member-summary";
import { RolePicker } from "./role-picker";

export function MemberScreen({ member }) {
  const { t } = useTranslation();
  const isSelf = useSelector(selectStaffUser).id === member.id;
  const [change, setChange] = useState(null);
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const activationKind = member.isActive ? "deactivate" : "reactivate";
  const activationColor = member.isActive ? "danger" : "link";

  return (
    <Screen>
      <AppBar title={t("staff.team.memberTitle")} />
      <ScrollContent>
        <Card>
          <MemberSummary member={member} />
        </Card>
        {member.isActive ? null : (
          <Banner tone="neutral" icon="user-x" message={t("staff.team.deactivatedNotice")} />
        )}
        <RolePicker
          value={member.role}
          onChange={(role) => setChange({ kind: "changeRole", data: { role } })}
        />
        <ListSection title={t("staff.team.access")}>
          {/* A reset ends all of a member's sessions, so one's own password is changed instead. */}
          <ListRow
            icon="key"
            title={t(isSelf ? "staff.password.title" : "staff.team.resetPassword.action")}
            onPress={() =>
              isSelf ? router.navigate("/staff/password") : setIsResettingPassword(true)
            }
          />
          <ListRow
            icon={member.isActive ? "user-x" : "user-check"}
            iconColor={activationColor}
            titleColor={activationColor}
            title={t(`staff.team.${activationKind}.action`)}
            accessory="none"
            onPress={() =>
              setChange({ kind: activationKind, data: { isActive: !member.isActive } })
            }
          />
        </ListSection>
      </ScrollContent>
      {change ? (
        <MemberChangeDialog member={member} change={change} onClose={() => setChange(null)} />
      ) : null}
      {isResettingPassword ? (
        <PasswordResetDialog member={member} onClose={() => setIsResettingPassword(false)} />
      ) : null}
    </Screen>
  );
}
