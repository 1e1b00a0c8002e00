import { View } from "react-native";

import { Button } from "@/components/ui";

import { RequestError } from "./request-error";

/** A FormLayout's `actions`. The error is pinned with the button, so no keyboard can hide it. */
export function SubmitActions({ form, ...buttonProps }) {
  return (
    <View className="flex-1 gap-2.5">
      <RequestError error={form.requestError} />
      <Button isLoading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </View>
  );
}
