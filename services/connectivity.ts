import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";

const REACHABLE_RECHECK_MS = 5 * 60_000;

/** Any response counts: a 5xx is the server's failure, which the retry policy handles. */
async function handleProbeResponse(): Promise<boolean> {
  // Android's events carry the system's own result, which is false on a network that reaches this
  // API but not Google, and NetInfo emits no correction while its probe keeps succeeding.
  onlineManager.setOnline(true);
  return true;
}

/** Makes "online" mean that this API answers. NetInfo's default probe goes to a Google host. */
export function configureConnectivity(apiUrl: string) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: handleProbeResponse,
    reachabilityLongTimeout: REACHABLE_RECHECK_MS,
    useNativeReachability: false,
  });
}

// Null means not yet known. `onlineManager` drops NetInfo's duplicate events.
function applyState({ isConnected, isInternetReachable }: NetInfoState) {
  onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
}

/** Reads the state again, since no event arrives while the app is suspended. */
export async function refreshConnectivity() {
  applyState(await NetInfo.refresh());
}

/** Returns the unsubscribe function. */
export function watchConnectivity(): () => void {
  return NetInfo.addEventListener(applyState);
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}
