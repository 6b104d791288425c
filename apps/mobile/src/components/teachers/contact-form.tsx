import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CannotSendNote } from "@/components/app/cannot-send-note";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useContactForm } from "@/hooks/chat/use-contact-form";
import { useWhyCannotSend } from "@/hooks/feed/use-why-cannot-send";

export function ContactForm({ teacherId }: { teacherId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cannotSend = useWhyCannotSend();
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
      {cannotSend && <CannotSendNote reason={cannotSend} text={field.value} />}
      <Button
        label={t("teachers.contact.send")}
        disabled={cannotSend !== null}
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
