import { profileChangeSchema } from "@gunbegun/domain/api/me";
import { getPerson } from "@gunbegun/domain/api/people";
import { listTeachers, type TeacherProfile } from "@gunbegun/domain/api/teachers";
import { SUBJECTS } from "@gunbegun/domain/tracks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { refetch } from "@/services/api/queries";
import { describeProblem } from "@/services/failure";
import { showToast } from "@/services/toast";

import { useDraft } from "./use-draft";
import { useProfileChange } from "./use-profile-change";
import { useUser } from "./use-user";

/** The teacher's own profile as a form. The few lines are kept as a draft until they are saved. */
export function useTeacherProfile() {
  const { t } = useTranslation();
  const { subjects, bio, tracks, acceptsContact } = useUser();
  const { draft, isReady, setText, clearSent } = useDraft("teacher-bio");
  const [edits, setEdits] = useState<Partial<TeacherProfile>>({});
  const [problem, setProblem] = useState<string>();
  const profile = { subjects, bio: draft?.text ?? bio, tracks, acceptsContact, ...edits };
  const offered = [...new Set(profile.tracks.flatMap((track) => SUBJECTS[track]))];

  const { change, isPending } = useProfileChange(() => {
    showToast(t("teachers.profile.saved"));
    void refetch(listTeachers, getPerson);
    if (draft) void clearSent(draft);
  });

  function edit(more: Partial<TeacherProfile>) {
    setEdits({ ...edits, ...more });
    if (more.bio === undefined) return;
    setProblem(undefined);
    setText(more.bio);
  }

  function toggleSubject(subject: string) {
    const others = profile.subjects.filter((each) => each !== subject);
    edit({ subjects: profile.subjects.includes(subject) ? others : [...others, subject] });
  }

  function save() {
    // A subject of a track that was given up is out of sight, and could not be unticked.
    const kept = profile.subjects.filter((subject) => offered.includes(subject));
    const { data, error } = profileChangeSchema.safeParse({ ...profile, subjects: kept });
    setProblem(error && describeProblem(error));
    if (data) change(data);
  }

  return { profile, offered, isReady, problem, edit, toggleSubject, save, isPending };
}
