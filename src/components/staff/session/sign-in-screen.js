import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, View } from "react-native";
import { useDispatch } from "react-redux";

import { EMAIL_INPUT_PROPS, FormField, PasswordField } from "@/components/staff/shared/staff-field";
import { SubmitActions } from "@/components/staff/shared/submit-actions";
import { AppBar, Banner, FormLayout, IconTile, Screen, Text } from "@/components/ui";
import { useStaffForm } from "@/hooks/use-staff-form";
import { useCreateSessionMutation } from "@/lib/api/staff-accounts-api";
import { startStaffSession } from "@/lib/store/staff-session-thunks";

function returnToSettings() {
  router.dismissTo("/settings");
}

export function SignInScreen({ hasSessionExpired }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [createSession] = useCreateSessionMutation();
  const form = useStaffForm({
    defaultValues: { email: "", password: "" },
    onSubmit: ({ email, password }) => createSession({ email: email.trim(), password }),
    onSuccess: (session) => dispatch(startStaffSession(session)),
  });

  // Going back by one screen would show this form again, in place of the staff screen below.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      returnToSettings();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      <AppBar title={t("staff.signIn.title")} onLeadingPress={returnToSettings} />
      <FormLayout
        actions={<SubmitActions form={form} icon="log-in" label={t("staff.signIn.submit")} />}
      >
        {hasSessionExpired ? (
          <Banner
            tone="warning"
            icon="clock"
            title={t("staff.signIn.expiredTitle")}
            message={t("staff.signIn.expiredMessage")}
          />
        ) : (
          <View className="items-center gap-1.5 py-2">
            <IconTile icon="shield" isLarge />
            <Text role="heading" variant="cardTitle" className="mt-2 text-center">
              {t("staff.signIn.heading")}
            </Text>
            <Text color="foreground-muted" className="max-w-[320px] text-center">
              {t("staff.signIn.introduction")}
            </Text>
          </View>
        )}
        <FormField
          form={form}
          name="email"
          nextField="password"
          autoComplete="username"
          {...EMAIL_INPUT_PROPS}
        />
        <PasswordField form={form} name="password" autoComplete="current-password" />
        <Text variant="meta">{t("staff.signIn.forgotPassword")}</Text>
      </FormLayout>
    </Screen>
  );
}
