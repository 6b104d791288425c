import { useTranslation } from "react-i18next";

import { OfflinePill } from "@/components/app/offline-pill";
import { PagedList } from "@/components/app/paged-list";
import { PersonLine } from "@/components/people/person-line";
import { PersonRow } from "@/components/people/person-row";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { useUnblock } from "@/hooks/people/use-block";
import { useBlocks } from "@/queries/people";

export function BlockedScreen() {
  const { t } = useTranslation();
  const list = useBlocks();
  const { unblock, isPending } = useUnblock();
  const label = t("people.block.undo");
  return (
    <StackScreen title={t("people.block.title")}>
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <PersonRow
            action={
              <Button
                small
                variant="outline"
                label={label}
                aria-label={t("people.friends.named", { label, name: item.displayName })}
                disabled={isPending}
                onPress={() => unblock(item.id)}
              />
            }
          >
            <PersonLine person={item} />
          </PersonRow>
        )}
        empty={
          <Notice
            icon="ban-outline"
            title={t("people.block.empty.title")}
            body={t("people.block.empty.body")}
          />
        }
      />
      <OfflinePill />
    </StackScreen>
  );
}
