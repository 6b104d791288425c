export const APP_NAME = "Günbegün";
