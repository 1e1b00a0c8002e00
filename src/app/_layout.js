import { RootStack } from "@/components/root/root-stack";
import { SheetHost, Toast } from "@/components/ui";
import { useIncomingShare } from "@/hooks/use-incoming-share";
import { useStaffSessionLifecycle } from "@/hooks/use-staff-session-lifecycle";
import { useListCategoriesQuery } from "@/lib/api/verdicts-api";

export { CrashScreen as ErrorBoundary } from "@/components/root/crash-screen";

// A link that starts the app opens above the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  useListCategoriesQuery(undefined, { refetchOnFocus: true });
  useIncomingShare();
  useStaffSessionLifecycle();

  return (
    <>
      <SheetHost>
        <RootStack />
      </SheetHost>
      <Toast />
    </>
  );
}
