import { profileChangeSchema } from "@gunbegun/domain/api/account/profile";
import type { TeacherProfile } from "@gunbegun/domain/api/teachers";
import { tidyLayout } from "@gunbegun/domain/safety/layout";
import { SUBJECTS } from "@gunbegun/domain/tracks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useProfileForm } from "@/hooks/account/use-profile-change";
import { useUser } from "@/hooks/account/use-user";
import { useDraft } from "@/hooks/use-draft";
import { useFieldError } from "@/hooks/use-field-error";
import { showToast } from "@/services/toast";

/** Equal for two profiles that the server would store alike. */
const fingerprint = ({ subjects, bio, tracks, acceptsContact }: TeacherProfile): string =>
  JSON.stringify([[...subjects].sort(), tidyLayout(bio), [...tracks].sort(), acceptsContact]);

/** The teacher's own profile as a form. The few lines are kept as a draft until they are saved. */
export function useTeacherProfile() {
  const { t } = useTranslation();
  const user = useUser();
  const { subjects, bio, tracks, acceptsContact } = user;
  const { draft, isReady, setText } = useDraft("teacher-bio");
  const [edits, setEdits] = useState<Partial<TeacherProfile>>({});
  const profile = { subjects, bio: draft?.text ?? bio, tracks, acceptsContact, ...edits };
  const { error: problem, report } = useFieldError(profile.bio);
  const offered = [...new Set(profile.tracks.flatMap((track) => SUBJECTS[track]))];
  // A subject of a track that was given up is out of sight, and could not be unticked.
  const wanted = {
    ...profile,
    subjects: profile.subjects.filter((each) => offered.includes(each)),
  };
  const isTouched = draft !== null || Object.keys(edits).length > 0;
  const isDirty = isTouched && fingerprint(wanted) !== fingerprint(user);

  const discard = () => setText("");

  function read() {
    const { data, error } = profileChangeSchema.safeParse(wanted);
    report(error);
    return data;
  }

  const { submit: save, isPending } = useProfileForm(read, () => {
    showToast(t("teachers.profile.saved"));
    discard();
  });

  function edit(more: Partial<TeacherProfile>) {
    setEdits({ ...edits, ...more });
    if (more.bio !== undefined) setText(more.bio);
  }

  function toggleSubject(subject: string) {
    const others = profile.subjects.filter((each) => each !== subject);
    edit({ subjects: profile.subjects.includes(subject) ? others : [...others, subject] });
  }

  return {
    profile,
    offered,
    isReady,
    isDirty,
    problem,
    edit,
    toggleSubject,
    save,
    discard,
    isPending,
  };
}
