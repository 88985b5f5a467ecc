/** "undetermined" and "denied" can show the system prompt; "blocked" needs the Settings app. */
export type PermissionState = "undetermined" | "granted" | "denied" | "blocked";

export interface Permission {
  getState(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

interface ExpoPermissionResponse {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}

function toPermissionState(response: ExpoPermissionResponse): PermissionState {
  if (response.granted) return "granted";
  if (response.status === "undetermined") return "undetermined";
  return response.canAskAgain ? "denied" : "blocked";
}

/** Wraps the pair of permission functions that every Expo module exports. */
export function createPermission(
  getResponse: () => Promise<ExpoPermissionResponse>,
  requestResponse: () => Promise<ExpoPermissionResponse>,
): Permission {
  return {
    getState: async () => toPermissionState(await getResponse()),
    request: async () => toPermissionState(await requestResponse()),
  };
}
