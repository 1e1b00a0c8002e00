import { useTranslation } from "react-i18next";

import { DiscardGuard } from "@/components/staff/shared/discard-guard";
import { PasswordField } from "@/components/staff/shared/staff-field";
import { SubmitActions } from "@/components/staff/shared/submit-actions";
import { AppBar, FormLayout, Screen, Text } from "@/components/ui";
import { useStaffForm } from "@/hooks/use-staff-form";
import { useToast } from "@/hooks/use-toast";
import { useChangePasswordMutation } from "@/lib/api/staff-accounts-api";
import { navigateBack } from "@/lib/navigation";

export default function PasswordRoute() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useStaffForm({
    defaultValues: { currentPassword: "", newPassword: "" },
    onSubmit: changePassword,
    onSuccess() {
      showToast({ tone: "success", message: t("staff.password.changed") });
      navigateBack();
    },
  });

  return (
    <Screen>
      <AppBar title={t("staff.password.title")} />
      <FormLayout actions={<SubmitActions form={form} label={t("staff.password.submit")} />}>
        <Text color="foreground-muted">{t("staff.password.introduction")}</Text>
        <PasswordField
          form={form}
          name="currentPassword"
          nextField="newPassword"
          autoComplete="current-password"
        />
        <PasswordField
          form={form}
          name="newPassword"
          hint={t("staff.password.rule")}
          autoComplete="new-password"
        />
      </FormLayout>
      <DiscardGuard isActive={form.hasUnsentInput} />
    </Screen>
  );
}
