import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { ConnectionBanner } from "@/components/staff/shared/connection-banner";
import {
  AppBar,
  BottomActionBar,
  Button,
  Icon,
  ListSection,
  RefreshControl,
  Screen,
  ScrollContent,
} from "@/components/ui";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

import { MemberSummary } from "./member-summary";

function MemberSection({ title, members }) {
  if (members.length === 0) return null;
  return (
    <ListSection title={`${title} · ${members.length}`}>
      {members.map((member) => (
        <Pressable
          key={member.id}
          role="button"
          onPress={() => router.navigate(`/staff/team/${member.id}`)}
          className="flex-row items-center gap-3 px-4 py-3 active:bg-link-background"
        >
          <MemberSummary member={member} />
          <Icon name="chevron-right" size={17} color="foreground-muted" />
        </Pressable>
      ))}
    </ListSection>
  );
}

export function TeamScreen({ members, query }) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <Screen>
      <AppBar title={t("staff.team.title")} />
      <ConnectionBanner hasRefetchFailed={query.isError} />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <MemberSection
          title={t("staff.team.active")}
          members={members.filter(({ isActive }) => isActive)}
        />
        <MemberSection
          title={t("staff.team.deactivated")}
          members={members.filter(({ isActive }) => !isActive)}
        />
      </ScrollContent>
      <BottomActionBar>
        <Button
          icon="user-plus"
          label={t("staff.team.add")}
          onPress={() => router.navigate("/staff/team/new")}
          className="grow"
        />
      </BottomActionBar>
    </Screen>
  );
}
