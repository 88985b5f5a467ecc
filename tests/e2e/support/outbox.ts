import { NORTH_LOCATION } from "@/dev/demo-locations";
import type { ReportPayload } from "@/utils/report-form";

import { generateId } from "./api";
import type { Phone } from "./phone";
import { generatePhoto } from "./photos";

/** Captures a photo and queues an anonymous report without the New Report form. Returns its id. */
export async function queueReport(
  phone: Phone,
  overrides: Partial<ReportPayload> = {},
): Promise<string> {
  const id = generateId();
  const payload: ReportPayload = {
    category: "pothole",
    description: "Deep pothole at the school gate",
    ...NORTH_LOCATION,
    ...overrides,
  };
  await Promise.all([
    phone.page
      .waitForEvent("filechooser")
      .then((chooser) => chooser.setFiles(generatePhoto(payload.category))),
    phone.control(
      ({ services }, report) =>
        services.photoCapture
          .capture({ target: report.id, route: null }, "gallery", 1)
          .then((photos) =>
            services.outbox.submit({
              ...report,
              kind: "report",
              ownerId: null,
              localPhotoPaths: photos.map((photo) => photo.path),
            }),
          ),
      { id, payload },
    ),
  ]);
  return id;
}
