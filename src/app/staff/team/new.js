import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DiscardGuard } from "@/components/staff/shared/discard-guard";
import { EMAIL_INPUT_PROPS, FormField, PasswordField } from "@/components/staff/shared/staff-field";
import { SubmitActions } from "@/components/staff/shared/submit-actions";
import { RolePicker } from "@/components/staff/team/role-picker";
import { AppBar, FormLayout, Screen } from "@/components/ui";
import { useStaffForm } from "@/hooks/use-staff-form";
import { useToast } from "@/hooks/use-toast";
import { useCreateUserMutation } from "@/lib/api/staff-accounts-api";
import { navigateBack } from "@/lib/navigation";

export default function NewMemberRoute() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createUser] = useCreateUserMutation();
  const form = useStaffForm({
    defaultValues: { displayName: "", email: "", password: "", role: "expert" },
    onSubmit: createUser,
    onSuccess() {
      showToast({ tone: "success", message: t("staff.team.added") });
      navigateBack();
    },
  });

  return (
    <Screen>
      <AppBar leading="close" title={t("staff.team.newTitle")} />
      <FormLayout
        actions={<SubmitActions form={form} icon="user-plus" label={t("staff.team.addToTeam")} />}
      >
        <FormField
          form={form}
          name="displayName"
          nextField="email"
          hint={t("staff.team.displayNameHint")}
          autoCapitalize="words"
          autoComplete="off"
        />
        <FormField
          form={form}
          name="email"
          nextField="password"
          hint={t("staff.team.emailHint")}
          autoComplete="off"
          {...EMAIL_INPUT_PROPS}
        />
        <PasswordField
          form={form}
          name="password"
          rule="newPassword"
          label={t("staff.team.firstPassword")}
          hint={t("staff.password.rule")}
          autoComplete="off"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={undefined}
        />
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
        />
      </FormLayout>
      <DiscardGuard isActive={form.hasUnsentInput} />
    </Screen>
  );
}
