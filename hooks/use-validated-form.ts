import { useEffect, useEffectEvent, useRef } from "react";
import {
  useForm,
  type FieldPath,
  type FieldValues,
  type SubmitErrorHandler,
  type SubmitHandler,
  type UseFormProps,
} from "react-hook-form";
import type { z } from "zod/v3";

import { useLanguage } from "@/hooks/use-language";
import { ApiError } from "@/services/api/api-error";
import { createResolver } from "@/utils/form-resolver";

/**
 * `useForm` for a schema whose messages are in the current language. Its `handleSubmit` ignores a
 * submit until the promise of the previous one has settled.
 */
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

  // The keyboard's key stays enabled while the button shows its spinner.
  const isSubmittingRef = useRef(false);
  function handleSubmit(onValid: SubmitHandler<Output>, onInvalid?: SubmitErrorHandler<Input>) {
    return async function submitForm(): Promise<void> {
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      try {
        await form.handleSubmit(onValid, onInvalid)();
      } catch (error) {
        // The form shows a failed request from its mutation's `error`.
        if (!(error instanceof ApiError)) throw error;
      } finally {
        isSubmittingRef.current = false;
      }
    };
  }

  return { ...form, handleSubmit };
}
