import { useController, type Control } from "react-hook-form";

import { ChoiceList } from "@/components/fieldwork/ChoiceList";
import { Field } from "@/components/ui/Field";
import { SelectField } from "@/components/ui/SelectField";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import { CONDITIONS, type UpdateValues, type ValidUpdateValues } from "@/utils/update-form";

interface ConditionFieldProps {
  asset: Schemas["TaskAsset"];
  control: Control<UpdateValues, unknown, ValidUpdateValues>;
}

export function ConditionField({ asset, control }: ConditionFieldProps) {
  const { common, fieldUpdate, statuses } = useStrings();
  const condition = useController({ control, name: "condition" }).field;
  const componentId = useController({ control, name: "componentId" }).field;
  const parts = [{ id: asset.id, name: fieldUpdate.wholeAsset }, ...asset.components];
  return (
    <>
      <Field
        label={fieldUpdate.condition}
        hint={condition.value ? fieldUpdate.conditionHint : common.optional}
      >
        <ChoiceList
          label={fieldUpdate.condition}
          options={CONDITIONS.map((value) => ({ value, label: statuses[value] }))}
          value={condition.value}
          onChange={condition.onChange}
        />
      </Field>
      {condition.value && asset.components.length > 0 && (
        <SelectField
          label={fieldUpdate.conditionOf}
          options={parts.map(({ id, name }) => ({ value: id, label: name }))}
          value={componentId.value ?? asset.id}
          onChange={(id) => componentId.onChange(id === asset.id ? null : id)}
        />
      )}
    </>
  );
}
