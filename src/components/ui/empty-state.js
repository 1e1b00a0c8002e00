import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";
import { getErrorMessage, isConnectionError } from "@/lib/api/errors";

import { Button } from "./button";
import { IconTile } from "./icon";
import { Text } from "./text";

export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View className="grow items-center justify-center px-4 py-10">
      <IconTile icon={icon} tone={tone} isLarge />
      <Text role="heading" variant="cardTitle" className="mt-4 max-w-[320px] text-center">
        {title}
      </Text>
      {message ? (
        <Text color="foreground-muted" className="mt-1.5 max-w-[300px] text-center">
          {message}
        </Text>
      ) : null}
      {action ? <Button variant="secondary" className="mt-5 min-w-[168px]" {...action} /> : null}
    </View>
  );
}

export function ErrorState({ error, title, onRetry }) {
  const { t } = useTranslation();
  const message = getErrorMessage(t, error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isConnectionError(error) ? "wifi-off" : "alert-circle"}
      tone="warning"
      title={title ?? t("common.loadFailed")}
      message={message}
      action={onRetry && { label: t("common.retry"), icon: "refresh-cw", onPress: () => onRetry() }}
    />
  );
}
