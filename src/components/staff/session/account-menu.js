import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import {
  Banner,
  ConfirmationDialog,
  IconButton,
  ListRow,
  ListSection,
  Sheet,
  Text,
} from "@/components/ui";
import { useToast } from "@/hooks/use-toast";
import { isEditor } from "@/lib/staff/review";
import { selectStaffUser } from "@/lib/store/staff-session-slice";
import { signOutStaff } from "@/lib/store/staff-session-thunks";
import { selectUnsentTextCount } from "@/lib/store/verdict-edits-slice";

function SignOutDialog({ isOpen, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const unsentTextCount = useSelector(selectUnsentTextCount);

  async function signOut() {
    const isRevoked = await dispatch(signOutStaff());
    showToast({ message: t(isRevoked ? "staff.signOut.done" : "staff.signOut.doneOnPhoneOnly") });
  }

  return (
    <ConfirmationDialog
      isOpen={isOpen}
      isDestructive={unsentTextCount > 0}
      icon="log-out"
      title={t("staff.signOut.title")}
      message={t("staff.signOut.message")}
      confirmLabel={t("staff.signOut.action")}
      onConfirm={signOut}
      onCancel={onCancel}
    >
      {unsentTextCount > 0 ? (
        <Banner tone="warning" message={t("staff.signOut.unsaved", { count: unsentTextCount })} />
      ) : null}
    </ConfirmationDialog>
  );
}

export function AccountMenu() {
  const { t } = useTranslation();
  const user = useSelector(selectStaffUser);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function openScreen(path) {
    closeSheet();
    router.navigate(path);
  }

  return (
    <>
      <IconButton
        icon="more-vertical"
        label={t("staff.menu.open")}
        onPress={() => setOpenSheet("menu")}
        className="-mr-2.5"
      />
      <Sheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        icon="user"
        title={user.displayName}
      >
        <Text color="foreground-muted">
          {t(`common.roles.${user.role}`)} · {t(`staff.team.roleDescriptions.${user.role}`)}
        </Text>
        <ListSection>
          <ListRow
            icon="book-open"
            title={t("staff.published.title")}
            subtitle={t("staff.menu.publishedHint")}
            onPress={() => openScreen("/staff/verdict")}
          />
          {isEditor(user) ? (
            <ListRow
              icon="users"
              title={t("staff.team.title")}
              onPress={() => openScreen("/staff/team")}
            />
          ) : null}
          <ListRow
            icon="key"
            title={t("staff.password.title")}
            onPress={() => openScreen("/staff/password")}
          />
          <ListRow
            icon="log-out"
            iconColor="danger"
            titleColor="danger"
            accessory="none"
            title={t("staff.signOut.action")}
            onPress={() => setOpenSheet("signOut")}
          />
        </ListSection>
      </Sheet>
      <SignOutDialog isOpen={openSheet === "signOut"} onCancel={closeSheet} />
    </>
  );
}
