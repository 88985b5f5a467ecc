import { toImageSource } from "@/utils/photo-source";

test("a signed URL is requested whole and cached without its signature", () => {
  expect(toImageSource("https://api.test/media/1.jpg?signature=abc")).toEqual({
    uri: "https://api.test/media/1.jpg?signature=abc",
    cacheKey: "https://api.test/media/1.jpg",
  });
});
