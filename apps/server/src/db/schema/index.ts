export * from "./accounts";
export * from "./activity";
export * from "./chat";
export * from "./feed";
export * from "./moderation";
export * from "./people";
