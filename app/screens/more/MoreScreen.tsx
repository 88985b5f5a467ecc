import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";

import { getRegisteredTabs } from "@/app/navigation/registered-tabs";
import { ROUTE_GROUPS } from "@/app/navigation/route-groups";
import { PreferencesCard } from "@/components/app/PreferencesCard";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { CountBadge } from "@/components/ui/CountBadge";
import { HeaderCard } from "@/components/ui/HeaderCard";
import { IconTile } from "@/components/ui/IconTile";
import { MenuRow } from "@/components/ui/MenuRow";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { ROLE_SECONDARY_TABS, TAB_ICONS } from "@/constants/tabs";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRole } from "@/hooks/use-role";
import { useStrings } from "@/hooks/use-strings";
import { useTabBadgeCounts } from "@/hooks/use-tab-badge-counts";

function Destinations() {
  const { more, tabs } = useStrings();
  const role = useRole();
  const openTab = useOpenTab();
  const badgeCounts = useTabBadgeCounts();
  const secondaryTabs = getRegisteredTabs(ROLE_SECONDARY_TABS[role]);
  const areaRows = ROUTE_GROUPS.flatMap((group) => group.moreRows ?? []).filter(
    ({ roles }) => roles?.includes(role) ?? true,
  );
  if (secondaryTabs.length + areaRows.length === 0) return null;
  return (
    <Section title={more.destinations}>
      <RowGroup>
        {areaRows.map((areaRow) => (
          <areaRow.Row key={areaRow.key} />
        ))}
        {secondaryTabs.map(({ name }) => (
          <MenuRow
            key={name}
            icon={TAB_ICONS[name]}
            title={name === "Home" ? more.nearbyReports : tabs[name]}
            trailing={<CountBadge count={badgeCounts[name] ?? 0} />}
            onPress={() => openTab(name)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function MoreScreen() {
  const { common, more, privacy, tabs } = useStrings();
  const navigation = useNavigation();
  const version = Constants.expoConfig?.version;
  return (
    <ScrollScreen>
      <HeaderCard title={tabs.More} subtitle={common.tagline} />
      {ROUTE_GROUPS.map(({ MoreHeader }, index) => MoreHeader && <MoreHeader key={index} />)}
      <Destinations />
      <Section title={more.settings}>
        <PreferencesCard />
      </Section>
      <Section title={more.about}>
        <RowGroup>
          <MenuRow
            icon="shield-lock"
            title={privacy.title}
            onPress={() => navigation.navigate("Privacy")}
          />
          <Row
            leading={<IconTile icon="eye" tone="brand" size={36} />}
            title={common.appName}
            subtitle={version && more.formatVersion(version)}
          />
        </RowGroup>
      </Section>
      {ROUTE_GROUPS.map(({ MoreFooter }, index) => MoreFooter && <MoreFooter key={index} />)}
    </ScrollScreen>
  );
}
