import type { Permission, PermissionState } from "@/platform/permission";

export interface PermissionStandIn extends Permission {
  /** `promptResult` is the state after the system prompt, which "undetermined" and "denied" show. */
  setState(state: PermissionState, promptResult?: PermissionState): void;
}

export function createPermissionStandIn(initialState: PermissionState): PermissionStandIn {
  let currentState = initialState;
  let currentPromptResult: PermissionState = "granted";
  return {
    getState: async () => currentState,
    async request() {
      if (currentState === "undetermined" || currentState === "denied")
        currentState = currentPromptResult;
      return currentState;
    },
    setState(state, promptResult = state === "denied" ? "denied" : "granted") {
      currentState = state;
      currentPromptResult = promptResult;
    },
  };
}
