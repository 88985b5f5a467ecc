import { Button } from "@/components/ui/Button";
import { showErrorToast } from "@/components/ui/Toast";
import { useSetFollowing, type Report } from "@/hooks/queries/reports";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { joinMetadata } from "@/utils/text";

interface FollowButtonProps {
  report: Report;
  /** Set when the screen has another primary action. */
  isSecondary?: boolean;
}

export function FollowButton({
  report: { id, isFollowing, followerCount },
  isSecondary,
}: FollowButtonProps) {
  const { report } = useStrings();
  const { formatNumber } = useFormatter();
  const setFollowing = useSetFollowing(id);
  return (
    <Button
      variant={isFollowing || isSecondary ? "secondary" : "primary"}
      icon={isFollowing ? "bookmark" : "bookmark-outline"}
      label={joinMetadata(
        isFollowing ? report.following : report.follow,
        followerCount > 0 && formatNumber(followerCount),
      )}
      isLoading={setFollowing.isPending}
      onPress={() => setFollowing.mutate(!isFollowing, { onError: showErrorToast })}
    />
  );
}
