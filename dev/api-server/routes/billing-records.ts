import type { Bill, Contract, Project } from "@/types/billing";
import type { HistoryEntry } from "@/types/history";

const AT = "2027-01-10T03:12:00Z";
const PROJECT = { projectId: "project-1", projectName: "Safe water" };
const PACKAGE = {
  id: "package-1",
  projectId: "project-1",
  contractId: "contract-1",
  name: "Boreholes",
  progressPct: 40,
};

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: "project-1",
    agencyId: "agency",
    programmeId: "programme-1",
    programmeName: "Urban water programme",
    name: "Safe water",
    status: "active",
    progressPct: 40,
    externalRef: "",
    isArchived: false,
    packages: [PACKAGE],
    sites: [],
    ...overrides,
  };
}

export function buildContract(overrides: Partial<Contract> = {}): Contract {
  return {
    ...PROJECT,
    id: "contract-1",
    number: "W-19/2026",
    contractor: "Demo Drilling Ltd",
    value: "5000000.00",
    signedDate: "2026-07-15",
    isArchived: false,
    verifiedAmount: "0.00",
    paidAmount: "1800000.00",
    packages: [PACKAGE],
    ...overrides,
  };
}

export function buildBill(overrides: Partial<Bill> = {}): Bill {
  return {
    ...PROJECT,
    id: "bill-1",
    contractId: "contract-1",
    contractNumber: "W-19/2026",
    contractor: "Demo Drilling Ltd",
    billNo: "3",
    amount: "150000.00",
    progressPct: 40,
    status: "draft",
    isFlagged: false,
    createdAt: AT,
    updateIds: [],
    updates: [],
    figures: {
      contractValue: "5000000.00",
      highestProgressPct: 40,
      earlierAmount: "1800000.00",
      limit: "200000.00",
      meanProgressPct: 40,
      meanLimit: "200000.00",
    },
    refusal: null,
    verifiedAt: null,
    verifiedByName: null,
    overrideReason: "",
    paidDate: null,
    reference: "",
    ...overrides,
  };
}

type RecordName = HistoryEntry["names"][number];

export function buildRecordName(
  entityType: RecordName["entityType"],
  id: string,
  name: string,
  overrides: Partial<RecordName> = {},
): RecordName {
  return { entityType, id, name, nameBn: "", progressPct: null, ...overrides };
}

export function buildHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: 1,
    entityType: "payment_record",
    entityId: "bill-1",
    projectId: "project-1",
    actorId: "manager",
    action: "verified",
    before: { billNo: "3", contractId: "contract-1", status: "draft" },
    after: { billNo: "3", contractId: "contract-1", status: "verified" },
    changedFields: ["status"],
    reason: "",
    at: AT,
    names: [
      buildRecordName("user", "manager", "Project director"),
      buildRecordName("payment_record", "bill-1", "3"),
      buildRecordName("contract", "contract-1", "W-19/2026"),
    ],
    ...overrides,
  };
}
