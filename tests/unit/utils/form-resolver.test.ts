import { z } from "zod/v3";

import { createResolver } from "@/utils/form-resolver";

const options = { fields: {}, shouldUseNativeValidation: false };
const resolver = createResolver(
  z.object({
    answers: z.object({ depth: z.string().trim().min(1, "Required").regex(/\d/, "Not a number") }),
  }),
);

test("valid values resolve to the schema's output", async () => {
  const result = await resolver({ answers: { depth: " 12 " } }, undefined, options);

  expect(result).toEqual({ values: { answers: { depth: "12" } }, errors: {} });
});

test("a nested field gets its first error", async () => {
  const { errors } = await resolver({ answers: { depth: "" } }, undefined, options);

  expect(errors).toEqual({ answers: { depth: { type: "too_small", message: "Required" } } });
});
