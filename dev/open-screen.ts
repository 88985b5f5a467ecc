import { CommonActions } from "@react-navigation/native";

import { navigationRef } from "@/app/navigation/navigation-ref";

/** Pushes the stack screen `name`, or switches to it when it is one of the role's tabs. */
export function openScreen(name: string, params?: object): void {
  navigationRef.dispatch(
    navigationRef.getRootState()?.routeNames.includes(name)
      ? CommonActions.navigate(name, params)
      : CommonActions.navigate("Tabs", { screen: name, params }, { pop: true }),
  );
}
