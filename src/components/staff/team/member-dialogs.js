import { useTranslation } from "react-i18next";

import { RequestError } from "@/components/staff/shared/request-error";
import { PasswordField } from "@/components/staff/shared/staff-field";
import { ConfirmationDialog } from "@/components/ui";
import { useStaffForm } from "@/hooks/use-staff-form";
import { useToast } from "@/hooks/use-toast";
import { useUpdateUserMutation } from "@/lib/api/staff-accounts-api";

const CHANGE_ICONS = { changeRole: "shield", deactivate: "user-x", reactivate: "user-check" };

/** `change.kind` is a key of CHANGE_ICONS, and `change.data` the body of the request. */
export function MemberChangeDialog({ member, change: { kind, data }, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateUser, { isLoading, error }] = useUpdateUserMutation();
  const values = { name: member.displayName, role: t(`common.roles.${data.role ?? member.role}`) };

  async function applyChange() {
    const response = await updateUser({ userId: member.id, ...data });
    if (response.error) return;
    showToast({ tone: "success", message: t(`staff.team.${kind}.done`) });
    onClose();
  }

  return (
    <ConfirmationDialog
      isOpen
      isDestructive={kind === "deactivate"}
      isLoading={isLoading}
      icon={CHANGE_ICONS[kind]}
      title={t(`staff.team.${kind}.title`)}
      message={t(`staff.team.${kind}.message`, values)}
      confirmLabel={t(`staff.team.${kind}.action`)}
      onConfirm={applyChange}
      onCancel={onClose}
    >
      <RequestError error={error} />
    </ConfirmationDialog>
  );
}

export function PasswordResetDialog({ member, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateUser] = useUpdateUserMutation();
  const form = useStaffForm({
    defaultValues: { password: "" },
    onSubmit: ({ password }) => updateUser({ userId: member.id, password }),
    onSuccess() {
      showToast({ tone: "success", message: t("staff.team.resetPassword.done") });
      onClose();
    },
  });

  return (
    <ConfirmationDialog
      isOpen
      isLoading={form.isSubmitting}
      icon="key"
      title={t("staff.team.resetPassword.action")}
      message={t("staff.team.resetPassword.message", { name: member.displayName })}
      confirmLabel={t("staff.team.resetPassword.confirm")}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <PasswordField
        form={form}
        name="password"
        rule="newPassword"
        hint={t("staff.password.rule")}
        autoComplete="off"
      />
      <RequestError error={form.requestError} />
    </ConfirmationDialog>
  );
}
