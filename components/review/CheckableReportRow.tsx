import type { ComponentProps } from "react";

import { ReportRow } from "@/components/reports/ReportRow";
import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/hooks/use-theme";

interface CheckableReportRowProps extends ComponentProps<typeof ReportRow> {
  isChecked: boolean;
}

export function CheckableReportRow({ isChecked, ...rowProps }: CheckableReportRowProps) {
  const { colors } = useTheme();
  return (
    <ReportRow
      role="checkbox"
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
          color={isChecked ? colors.brandText : colors.textMuted}
        />
      }
      {...rowProps}
    />
  );
}
