import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui/row";

export function ArchiveLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon="bookmarks-outline"
        tone="amber"
        label={t("quote.archive.open")}
        onPress={() => navigation.navigate("Quotes")}
      />
    </RowGroup>
  );
}
