import type { AssetType } from "@/constants/assets";

export const assetTypes: Record<AssetType, string> = {
  tubewell: "Tubewell",
  pump: "Pump",
  latrine: "Latrine",
  drain: "Drain",
  streetlight: "Streetlight",
  other: "Other asset",
};

export const asset = {
  title: "Asset",
  components: "Components",
  componentHint: "Tap one to report it",
  notChecked: "Not checked yet",
  openIssues: "Open issues",
  noOpenIssues: "No open issues",
  issuesUnavailable: "Could not load the open issues",
  location: "Location of the asset",
  reportIssue: "Report issue",
  formatCondition: (condition: string) => `Condition: ${condition.toLowerCase()}`,
  formatChecked: (date: string) => `Checked ${date}`,
};

export const assetSearch = {
  title: "Search assets",
  field: "Name, code or component",
  promptTitle: "Find a public asset",
  promptMessage: "Search for a tubewell, pump, latrine, drain or streetlight.",
  scanInstead: "Scan a QR code",
  noMatchTitle: "No assets found",
  noMatchMessage: "Check the spelling, or try fewer words.",
  savedAssetsOnly: "Searching only the assets saved on this phone.",
  formatMatchedComponent: (name: string) => `Component: ${name}`,
};

export const scan = {
  subtitle: "Find an asset by its QR code",
  hint: "Point the camera at the QR code",
  torchOn: "Turn the torch on",
  torchOff: "Turn the torch off",
  askTitle: "Scan an asset's QR code",
  askMessage: "Nojor uses the camera to read the label on a tubewell, pump or latrine.",
  allowCamera: "Allow camera",
  deniedTitle: "The camera is off for Nojor",
  deniedMessage: "Allow the camera in Settings to scan, or type the code from the label.",
  cameraErrorTitle: "The camera could not start",
  cameraErrorMessage: "Close other apps that use it, or type the code from the label.",
  typeCode: "Type the code",
  codeField: "Code on the label",
  findAsset: "Find asset",
  lookingUp: "Looking up the code…",
  notRegisteredTitle: "Code not registered",
  notRegisteredMessage: "No asset has this code. Check the label, or search by name.",
  lookupErrorTitle: "Could not look up the code",
  unresolvedMessage:
    "You can still report a problem. It will be linked to this asset when it is sent.",
  reportWithCode: "Report with this code",
  scanAgain: "Scan again",
};
