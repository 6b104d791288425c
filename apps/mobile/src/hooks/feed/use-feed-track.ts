import type { Track } from "@gunbegun/domain/tracks";

import { useOpenTracks, useUser } from "@/hooks/account/use-user";
import { useTrackChoice } from "@/stores/feed-store";

/** The track that the feed and the composer share. It is `undefined` when none is switched on. */
export function useFeedTrack() {
  const user = useUser();
  const tracks = useOpenTracks();
  const owner = `${user.id} ${user.track}`;
  const wanted = useTrackChoice((choice) => (choice.owner === owner ? choice.track : user.track));
  return {
    tracks,
    track: tracks.find((track) => track === wanted) ?? tracks[0],
    choose: (track: Track) => useTrackChoice.setState({ owner, track }),
  };
}
