import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { HoldNote } from "@/components/feed/hold-note";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useContactForm } from "@/hooks/chat/use-contact-form";
import { useWritingHold } from "@/hooks/feed/use-writing-hold";

export function ContactForm({ teacherId }: { teacherId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hold = useWritingHold();
  const { field, send, isPending, refusedAs } = useContactForm(teacherId);
  return (
    <Section title={t("teachers.contact.title")}>
      <Text variant="detail" color="quiet">
        {t("teachers.contact.hint")}
      </Text>
      <Field
        multiline
        label={t("teachers.contact.note")}
        placeholder={t("teachers.contact.placeholder")}
        limit={TEXT_LIMITS.contactNote}
        className="min-h-24"
        {...field}
      />
      {hold && <HoldNote hold={hold} text={field.value} />}
      <Button
        label={t("teachers.contact.send")}
        disabled={hold !== null}
        busy={isPending}
        onPress={send}
      />
      {(refusedAs === "contact_limit" || refusedAs === "contact_exists") && (
        <Button
          variant="outline"
          label={t("teachers.contact.inbox")}
          onPress={() => navigation.navigate("Inbox")}
        />
      )}
    </Section>
  );
}
