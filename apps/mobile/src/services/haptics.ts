import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

// A phone without a motor rejects, and there is nothing to tell the student about that.
const ignore = () => undefined;

export const haptics = {
  select: (): void => void selectionAsync().catch(ignore),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
