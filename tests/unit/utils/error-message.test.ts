import { DICTIONARIES } from "@/constants/i18n";
import { ApiError } from "@/services/api/api-error";
import { getErrorMessage, translateErrorCode } from "@/utils/error-message";

const GENERAL_MESSAGE = "Something went wrong. Please try again.";

test("an API error is explained in the given language", () => {
  const error = new ApiError({ status: 401, code: "not_authenticated" });
  expect(getErrorMessage(error, DICTIONARIES.bn)).toBe("চালিয়ে যেতে সাইন ইন করুন।");
});

test("the message of an error without a code is never shown", () => {
  expect(getErrorMessage(new TypeError("x is undefined"), DICTIONARIES.en)).toBe(GENERAL_MESSAGE);
});

test.each(["added_in_a_later_version", "constructor"])(
  "code %s gets the general message",
  (code) => {
    expect(translateErrorCode(code, DICTIONARIES.en)).toBe(GENERAL_MESSAGE);
  },
);

test("a translation that is a function receives the error's params", () => {
  const errors = { ...DICTIONARIES.en.errors, over_limit: ({ limit }) => `At most ${limit}.` };
  const error = new ApiError({ status: 409, code: "over_limit", params: { limit: 3 } });
  expect(getErrorMessage(error, { ...DICTIONARIES.en, errors })).toBe("At most 3.");
});
