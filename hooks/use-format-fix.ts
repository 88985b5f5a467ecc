import { useFormatter } from "@/hooks/use-formatter";
import type { Schemas } from "@/types/api";
import { joinMetadata } from "@/utils/text";

/** Five decimal places are about one metre. */
const COORDINATE_DECIMAL_PLACES = 5;

/** Returns a function that formats a GPS fix as "23.79371, 90.40662 · ±8 m". */
export function useFormatFix() {
  const { formatDigits, formatDistance } = useFormatter();
  return function formatFix({ lat, lng, accuracyM }: Schemas["LocationFix"]): string {
    const coordinates = [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_PLACES));
    return joinMetadata(
      formatDigits(coordinates.join(", ")),
      typeof accuracyM === "number" && `±${formatDistance(accuracyM)}`,
    );
  };
}
