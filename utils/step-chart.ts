import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import type { ProjectTotals } from "@/types/billing";

const SCALE_STEP_PCT = 25;

interface ChartFrame {
  width: number;
  height: number;
  endDate: Date;
}

/**
 * SVG paths for a value that holds from each point until the next, and from the last until
 * `endDate`. The top of the frame is `maxPct`, the first multiple of 25 that covers every point.
 */
export function buildStepChart(
  points: ProjectTotals["progress"],
  { width, height, endDate }: ChartFrame,
) {
  const ages = points.map(({ date }) => differenceInCalendarDays(endDate, parseISO(date)));
  // The last day has a width of its own, so a change made today is visible.
  const dayCount = Math.max(0, ...ages) + 1;
  const highestPct = Math.max(1, ...points.map((point) => point.progressPct));
  const maxPct = Math.ceil(highestPct / SCALE_STEP_PCT) * SCALE_STEP_PCT;

  const steps = points.map(({ progressPct }, index) => {
    const x = width * (1 - (Math.max(0, ages[index] ?? 0) + 1) / dayCount);
    const y = height * (1 - progressPct / maxPct);
    return `H${Math.round(x)}V${Math.round(y)}`;
  });
  const linePath = `M0 ${height}${steps.join("")}H${width}`;
  return { linePath, areaPath: `${linePath}V${height}Z`, maxPct, dayCount };
}
