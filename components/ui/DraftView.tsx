import type { ReactNode } from "react";

import { ScrollContent } from "@/components/ui/ScrollContent";
import { DetailSkeleton } from "@/components/ui/Skeleton";
import { ErrorState } from "@/components/ui/states";
import { useDraft } from "@/hooks/use-draft";
import type { Draft, DraftOptions } from "@/services/drafts";

interface DraftViewProps<Values> extends DraftOptions<Values> {
  children: (draft: Draft<Values>) => ReactNode;
}

/** Fills a `Screen` with a form once its draft has been read from the phone. */
export function DraftView<Values>({ children, ...options }: DraftViewProps<Values>) {
  const { draft, isError, reopen } = useDraft(options);
  if (draft) return children(draft);
  return (
    <ScrollContent>
      {isError ? <ErrorState error={null} onRetry={reopen} /> : <DetailSkeleton />}
    </ScrollContent>
  );
}
