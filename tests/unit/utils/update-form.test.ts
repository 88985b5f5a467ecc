import { buildTask } from "@/dev/api-server/routes/fieldwork-records";
import { toFix } from "@/utils/capture-stamps";
import { buildUpdatePayload, buildUpdateValues } from "@/utils/update-form";
import { buildTaskSubject } from "@/utils/work-subject";

const FIX = { lat: 23.79, lng: 90.4, accuracyM: 8, isMocked: true };

test("the body carries the photo's own time, position and mock flag", () => {
  const subject = buildTaskSubject(buildTask(), []);
  const photo = { path: "a.jpg", capturedAt: "2020-03-08T06:00:00.000Z", fix: FIX };

  const { body } = buildUpdatePayload(subject, { ...buildUpdateValues(subject), photo });

  expect(body).toMatchObject({
    capturedAt: "2020-03-08T06:00:00.000Z",
    photoLat: 23.79,
    photoLng: 90.4,
    accuracyM: 8,
    isMocked: true,
  });
});

test("a negative accuracy is stamped as unknown", () => {
  expect(toFix({ ...FIX, accuracyM: -1 }).accuracyM).toBeNull();
});
