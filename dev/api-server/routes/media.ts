import { z } from "zod/v3";

import { HttpError } from "@/dev/api-server/http";
import type { AddRoute } from "@/dev/api-server/router";

const uploadSchema = z.object({ id: z.string() });

export function addMediaRoutes(addRoute: AddRoute, apiUrl: string) {
  const urls = new Set<string>();

  addRoute("POST", "/media", ({ body }, response) => {
    const { id } = uploadSchema.parse(body);
    const url = `${apiUrl}/media/${id}.jpg`;
    response.status = urls.has(url) ? 200 : 201;
    urls.add(url);
    return { id, url, thumbnailUrl: url };
  });

  return {
    /** Clear it to expire every upload. */
    urls,
    assertUploaded(photoUrls: string[]) {
      if (!photoUrls.every((url) => urls.has(url))) throw new HttpError(400, "photo_not_found");
    },
  };
}

export type Media = ReturnType<typeof addMediaRoutes>;
