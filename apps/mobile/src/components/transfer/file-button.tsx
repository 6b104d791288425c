import type { ComponentProps } from "react";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

type Props = ComponentProps<typeof Button> & { message: string | false };

/** Saves or opens a file, and says underneath why nothing came of it. */
export function FileButton({ message, ...button }: Props) {
  return (
    <>
      <Button variant="outline" {...button} />
      {message && (
        <Text role="alert" aria-live="polite" variant="detail">
          {message}
        </Text>
      )}
    </>
  );
}
