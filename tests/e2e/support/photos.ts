import { execFileSync } from "node:child_process";

import { getDjangoEnvironment, PYTHON_PATH } from "@/dev/scripts/django";

let photoCount = 0;

/** Returns a JPEG of `subject`, a key of `SUBJECTS` in nojor_dev.pictures. No two are equal. */
export function generatePhoto(subject = "pothole") {
  photoCount += 1;
  const buffer = execFileSync(
    PYTHON_PATH,
    ["-m", "nojor_dev.pictures", subject, `--seed=${process.pid * 1000 + photoCount}`],
    { env: getDjangoEnvironment(), maxBuffer: 20_000_000 },
  );
  return { name: `${subject}.jpg`, mimeType: "image/jpeg", buffer };
}
