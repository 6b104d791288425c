import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Pending } from "@/components/app/pending";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useFriendRequests } from "@/queries/people";

import { PersonLink } from "./person-line";
import { RequestButtons } from "./request-buttons";

export function FriendRequests() {
  const { t } = useTranslation();
  const { items, error, loadMore, refresh } = useFriendRequests();
  // They stand above the friends, where no end of the list is ever reached, so all pages are read.
  useEffect(() => {
    if (items && !error) loadMore();
  }, [items, error, loadMore]);
  if (!items?.length && !error) return null;
  return (
    <Section title={t("people.friends.requests")}>
      {items?.map(({ id, person, fromId }) => {
        const isReceived = fromId === person.id;
        return (
          <Card key={id} className="gap-3">
            <PersonLink
              person={person}
              detail={t(isReceived ? "people.person.received" : "people.person.sent")}
            />
            <RequestButtons person={person} requestId={id} isReceived={isReceived} />
          </Card>
        );
      })}
      {Boolean(error) && <Pending error={error} onRetry={refresh} />}
    </Section>
  );
}
