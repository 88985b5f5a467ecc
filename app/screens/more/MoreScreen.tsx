import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";

import { AccountActions } from "@/components/account/AccountActions";
import { AccountCard } from "@/components/account/AccountCard";
import { PreferencesCard } from "@/components/app/PreferencesCard";
import { AssetSearchMenuRow } from "@/components/assets/AssetSearchMenuRow";
import { PaymentsLinkRow } from "@/components/bills/PaymentsLinkRow";
import { HistoryLinkRow } from "@/components/history/HistoryLinkRow";
import { NotificationsMenuRow } from "@/components/notifications/NotificationsMenuRow";
import { CountBadge } from "@/components/ui/CountBadge";
import { HeaderCard } from "@/components/ui/HeaderCard";
import { IconTile } from "@/components/ui/IconTile";
import { MenuRow } from "@/components/ui/MenuRow";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { ROLE_SECONDARY_TABS, TAB_ICONS } from "@/constants/tabs";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRole } from "@/hooks/use-role";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import { useTabBadgeCounts } from "@/hooks/use-tab-badge-counts";

function Destinations() {
  const { more, tabs } = useStrings();
  const role = useRole();
  const openTab = useOpenTab();
  const badgeCounts = useTabBadgeCounts();
  const { isSupervisor, canReadBills } = useStaffAccess();
  return (
    <Section title={more.destinations}>
      <RowGroup>
        <NotificationsMenuRow />
        {canReadBills && <PaymentsLinkRow />}
        {isSupervisor && <HistoryLinkRow />}
        <AssetSearchMenuRow />
        {ROLE_SECONDARY_TABS[role].map((name) => (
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
      <AccountCard />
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
      <AccountActions />
    </ScrollScreen>
  );
}
