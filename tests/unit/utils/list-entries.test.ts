import { buildListEntries } from "@/utils/list-entries";

const getKey = (item: string) => item;

test("items without sections form one card", () => {
  expect(buildListEntries(["a1", "b1"], getKey)).toMatchObject([
    { item: "a1", isFirst: true, isLast: false },
    { item: "b1", isFirst: false, isLast: true },
  ]);
});

test("each section gets a header and its own card", () => {
  expect(
    buildListEntries(["a1", "a2", "b1"], getKey, (item) => ({ title: item[0] })),
  ).toMatchObject([
    { section: { title: "a" } },
    { item: "a1", isFirst: true, isLast: false },
    { item: "a2", isFirst: false, isLast: true },
    { section: { title: "b" } },
    { item: "b1", isFirst: true, isLast: true },
  ]);
});
