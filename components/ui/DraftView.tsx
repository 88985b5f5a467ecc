import { createContext, type ReactNode } from "react";

import { ScrollContent } from "@/components/ui/ScrollContent";
import { DetailSkeleton } from "@/components/ui/Skeleton";
import { ErrorState } from "@/components/ui/states";
import { useDraft } from "@/hooks/use-draft";
import type { Draft, DraftOptions } from "@/services/drafts";

export const RestartDraftContext = createContext(() => {});

interface DraftViewProps<Values> extends DraftOptions<Values> {
  children: (draft: Draft<Values>) => ReactNode;
}

/** Fills a `Screen` with a form once its draft has been read from the phone. */
export function DraftView<Values>({ children, ...options }: DraftViewProps<Values>) {
  const { draft, isError, reopen, restart } = useDraft(options);
  if (draft) return <RestartDraftContext value={restart}>{children(draft)}</RestartDraftContext>;
  return (
    <ScrollContent>
      {isError ? <ErrorState error={null} onRetry={reopen} /> : <DetailSkeleton />}
    </ScrollContent>
  );
}
