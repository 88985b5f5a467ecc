import { useEffect, useEffectEvent } from "react";
import { useForm, type FieldPath, type FieldValues, type UseFormProps } from "react-hook-form";
import type { z } from "zod/v3";

import { useLanguage } from "@/hooks/use-language";
import { createResolver } from "@/utils/form-resolver";

/** `useForm` for a schema whose messages are in the current language. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  options: Omit<UseFormProps<Input, unknown, Output>, "resolver">,
) {
  const language = useLanguage();
  const form = useForm({ ...options, resolver: createResolver(schema) });
  const invalidFields = Object.keys(form.formState.errors) as FieldPath<Input>[];

  // An error holds its message, so only another validation translates it.
  const translateErrors = useEffectEvent(() => {
    if (invalidFields.length > 0) void form.trigger(invalidFields);
  });
  useEffect(() => translateErrors(), [language]);

  return form;
}
