import { createNavigationContainerRef } from "@react-navigation/native";

import type { RootParamList } from "@/types/navigation";

export const navigationRef = createNavigationContainerRef<RootParamList>();
