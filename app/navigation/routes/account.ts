import type { RouteGroup } from "@/app/navigation/route-group";
import { AttachDeviceScreen } from "@/app/screens/account/AttachDeviceScreen";
import { ChangePasswordScreen } from "@/app/screens/account/ChangePasswordScreen";
import { SignInScreen } from "@/app/screens/account/SignInScreen";
import { AccountActions } from "@/components/account/AccountActions";
import { AccountCard } from "@/components/account/AccountCard";
import { SessionWatcher } from "@/components/account/SessionWatcher";
import type { DeviceRecords } from "@/hooks/queries/account";

declare module "@/types/navigation" {
  interface StackParams {
    AttachDevice: DeviceRecords;
    ChangePassword: undefined;
    /** The address or username of the session that has expired. */
    SignIn: { email?: string; username?: string } | undefined;
  }
}

export const accountRoutes: RouteGroup = {
  stackScreens: {
    AttachDevice: AttachDeviceScreen,
    ChangePassword: ChangePasswordScreen,
    SignIn: SignInScreen,
  },
  MoreHeader: AccountCard,
  MoreFooter: AccountActions,
  Root: SessionWatcher,
};
