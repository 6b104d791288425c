const files = import.meta.glob("./*.txt", { query: "?raw", import: "default", eager: true });

/** A file of this folder: one model-written, model-labelled text per line. */
export const cases = (name) => files[`./${name}.txt`].trim().split("\n");
