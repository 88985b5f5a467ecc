import { useWatch } from "react-hook-form";
import type { z } from "zod/v3";

import { BillLimitLine } from "@/components/bills/BillLimitLine";
import { ContractField } from "@/components/bills/ContractField";
import { EvidencePicker } from "@/components/bills/EvidencePicker";
import { useEvidenceUpdates } from "@/components/bills/use-evidence-updates";
import { BilledAmountsCard } from "@/components/projects/BilledAmounts";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Field } from "@/components/ui/Field";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice } from "@/components/ui/Notice";
import { RestoredDraftNotice } from "@/components/ui/RestoredDraftNotice";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/AppProvider";
import { useSaveBill } from "@/hooks/queries/bills";
import { useContract } from "@/hooks/queries/contracts";
import { useDraftAutosave } from "@/hooks/use-draft-autosave";
import { useFieldScroll } from "@/hooks/use-field-scroll";
import { useFormatter } from "@/hooks/use-formatter";
import { useIsOnline } from "@/hooks/use-is-online";
import { useStrings } from "@/hooks/use-strings";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { hasErrorCode } from "@/services/api/api-error";
import type { Draft } from "@/services/drafts";
import type { Bill, BillScope } from "@/types/billing";
import type { UpdateSummary } from "@/types/fieldwork";
import {
  buildEditedValues,
  buildEmptyValues,
  createBillSchema,
  findHighestProgress,
  type BillFormValues,
} from "@/utils/bill-form";
import { parseNumber } from "@/utils/numbers";
import { joinMetadata } from "@/utils/text";

interface BillFormProps {
  draft: Draft<BillFormValues>;
  /** The bill to edit. Without it, the form creates one in `scope`. */
  bill?: Bill;
  scope?: BillScope;
  onSaved: (bill: Bill) => void;
}

export function BillForm({ draft, bill, scope, onSaved }: BillFormProps) {
  const strings = useStrings();
  const { billForm, bills, contracts } = strings;
  const { formatDigits } = useFormatter();
  const { reportError } = useServices();
  const isOnline = useIsOnline();
  const { scrollRef, scrollToFirst } = useFieldScroll();
  const saving = useSaveBill({ id: bill?.id ?? draft.id, isNew: !bill });
  const initialValues = bill
    ? buildEditedValues(bill, formatDigits)
    : buildEmptyValues(scope?.contractId);
  const { control, formState, getValues, handleSubmit, setError, setValue, subscribe } =
    useValidatedForm(createBillSchema(strings), {
      defaultValues: draft.restoredValues ?? initialValues,
    });
  const [contractId, updateIds] = useWatch({ control, name: ["contractId", "updateIds"] });
  const contract = useContract(contractId).data;
  const evidence = useEvidenceUpdates(contractId, bill?.updates ?? []);
  useDraftAutosave(draft, subscribe);
  const changeOptions = { shouldValidate: formState.isSubmitted };
  const isDuplicate = hasErrorCode(saving.error, "duplicate_bill_no");

  function changeContract(newContractId: string) {
    if (newContractId !== contractId) setValue("updateIds", []);
    setValue("contractId", newContractId, changeOptions);
  }

  function listUpdates(ids: string[]): UpdateSummary[] {
    return evidence.updates?.filter(({ id }) => ids.includes(id)) ?? [];
  }

  /** The claim follows the evidence until the manager types another figure. */
  function toggleUpdate({ id }: UpdateSummary) {
    const newIds = updateIds.includes(id)
      ? updateIds.filter((updateId) => updateId !== id)
      : [...updateIds, id];
    const claim = getValues("progressPct");
    const newHighestPct = findHighestProgress(listUpdates(newIds));
    setValue("updateIds", newIds, changeOptions);
    if (claim === "" || parseNumber(claim) === findHighestProgress(listUpdates(updateIds))) {
      setValue("progressPct", formatDigits(newHighestPct ?? ""), changeOptions);
    }
  }

  function saveBill(body: z.output<ReturnType<typeof createBillSchema>>) {
    saving.mutate(body, {
      onSuccess(savedBill) {
        draft.discard().catch(reportError);
        onSaved(savedBill);
      },
      onError(error) {
        if (!hasErrorCode(error, "duplicate_bill_no")) return;
        setError("billNo", { message: strings.errors.duplicate_bill_no }, { shouldFocus: true });
      },
    });
  }

  // A restored draft can link an update whose page is not loaded, and which would change the limit.
  const selectedUpdates = listUpdates(updateIds);
  const isEvidenceLoaded = selectedUpdates.length === updateIds.length;

  const footer = (
    <>
      {isOnline && contract && isEvidenceLoaded && (
        <BillLimitLine contractId={contract.id} updates={selectedUpdates} />
      )}
      {!isOnline && <Notice icon="cloud-off-outline" title={bills.offlineMessage} />}
      {isOnline && !isDuplicate && <ErrorNotice error={saving.error} />}
      <Button
        label={billForm.save}
        isDisabled={!isOnline}
        isLoading={saving.isPending}
        onPress={() =>
          void handleSubmit(saveBill, (invalid) => scrollToFirst(Object.keys(invalid)))()
        }
      />
    </>
  );

  return (
    <ScrollContent scrollRef={scrollRef} footer={footer}>
      {draft.restoredValues && <RestoredDraftNotice />}
      {bill ? (
        <Text variant="bodyStrong">
          {joinMetadata(contracts.formatContract(bill.contractNumber), bill.contractor)}
        </Text>
      ) : (
        <ContractField
          projectId={scope?.projectId}
          value={contractId}
          onChange={changeContract}
          error={formState.errors.contractId?.message}
        />
      )}
      {contract && <BilledAmountsCard {...contract} contractValue={contract.value} />}
      <FormTextField control={control} name="billNo" label={billForm.billNo} autoCorrect={false} />
      <FormTextField
        control={control}
        name="amount"
        label={billForm.amount}
        hint={billForm.amountHint}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="progressPct"
        label={billForm.claimedProgress}
        placeholder={billForm.claimedProgressPlaceholder}
        inputMode="numeric"
      />
      <Field
        label={bills.evidence}
        hint={billForm.formatSelectedCount(updateIds.length)}
        error={formState.errors.updateIds?.message}
      >
        {contractId ? (
          <EvidencePicker evidence={evidence} selectedIds={updateIds} onToggle={toggleUpdate} />
        ) : (
          <Notice icon="information-outline" title={billForm.chooseContractFirst} />
        )}
      </Field>
    </ScrollContent>
  );
}
