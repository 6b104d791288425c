import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { HoldNote } from "@/components/community/hold-note";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useContactForm } from "@/hooks/use-contact-form";
import { useWritingHold } from "@/hooks/use-writing-hold";

export function ContactForm({ teacherId }: { teacherId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hold = useWritingHold();
  const { text, isReady, type, send, isPending, refusal } = useContactForm(teacherId);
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
        editable={isReady}
        value={text}
        onChangeText={type}
        error={refusal?.message}
        className="min-h-24"
      />
      {hold && <HoldNote hold={hold} text={text} />}
      <Button
        label={t("teachers.contact.send")}
        disabled={hold !== null}
        busy={isPending}
        onPress={send}
      />
      {refusal?.code === "contact_limit" && (
        <Button
          variant="outline"
          label={t("teachers.contact.inbox")}
          onPress={() => navigation.navigate("Inbox")}
        />
      )}
    </Section>
  );
}
