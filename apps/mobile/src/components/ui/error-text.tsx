import { Text } from "./text";

/** Stands beside what was refused, and is read out when it appears. */
export function ErrorText({ message }: { message: string | null | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="detail" color="danger">
      {message}
    </Text>
  );
}
