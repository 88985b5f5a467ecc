import { sendWithFetch } from "@/platform/network";

function sendRequest(readBody: () => Promise<string>, signal = new AbortController().signal) {
  const response = { status: 429, headers: new Headers({ "Retry-After": "5" }), text: readBody };
  jest.spyOn(globalThis, "fetch").mockResolvedValueOnce(response as Response);
  return sendWithFetch({ url: "http://api.test/reports", method: "GET", headers: {}, signal });
}

test("resolves for an error status, with header names in lower case", async () => {
  expect(await sendRequest(async () => "{}")).toEqual({
    status: 429,
    headers: { "retry-after": "5" },
    body: "{}",
  });
});

test("rejects a body that an abort truncated", async () => {
  const controller = new AbortController();

  async function readTruncatedBody() {
    controller.abort();
    return '{"results":[';
  }

  await expect(sendRequest(readTruncatedBody, controller.signal)).rejects.toThrow("aborted");
});
