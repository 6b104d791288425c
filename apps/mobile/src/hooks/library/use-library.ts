import { subjectsOf } from "@gunbegun/domain/library";
import type { Track } from "@gunbegun/domain/tracks";
import { useState } from "react";

import { useUser } from "@/hooks/account/use-user";
import { useConfig } from "@/hooks/use-config";

/** Opens on the user's own track. A subject that both tracks have stays chosen across them. */
export function useLibrary() {
  const ownTrack = useUser().track;
  const [chosenTrack, chooseTrack] = useState<Track>();
  const [chosenSubject, chooseSubject] = useState<string>();
  const track = chosenTrack ?? ownTrack;
  const subjects = subjectsOf(useConfig().library, track);
  const subject = subjects.find(({ name }) => name === chosenSubject) ?? subjects[0];
  return { track, subjects, subject, chooseTrack, chooseSubject };
}
