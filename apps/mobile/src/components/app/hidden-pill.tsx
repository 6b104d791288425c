import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";

export function HiddenPill({ underReview }: { underReview?: boolean }) {
  const { t } = useTranslation();
  const label = t(underReview ? "feed.post.underReview" : "feed.post.hidden");
  return <Pill tone="orange" icon="eye-off" label={label} />;
}
