import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { readEnvironment } from "./environment";
import { temporaryFolder } from "./testing/temporary-folder";

function read(bytes: string | Buffer) {
  const file = join(temporaryFolder(), ".env");
  writeFileSync(file, bytes);
  return readEnvironment(file);
}

const NAME = "OPERATOR_NAME=Örnek Okul";

test.each([
  ["an indented comment", `  # closed for now\nCOMMUNITY_OFF=LGS\n${NAME}`],
  ["a line of spaces", `${NAME}\n   \nCOMMUNITY_OFF=LGS\n`],
  ["a leading tab", `\tCOMMUNITY_OFF=LGS\n\t${NAME}\n`],
  ["Notepad's mark and line ends", `\uFEFFCOMMUNITY_OFF=LGS\r\n${NAME}\r\n`],
  ["a shell's spelling", `export COMMUNITY_OFF = "LGS" # for now\n${NAME}`],
  ["an empty value", `DATA_DIR=\nCOMMUNITY_OFF=LGS\n${NAME}`],
  ["a value of three lines", `OPERATOR_CONTACT="Okul\nNo 1\nAnkara"\nCOMMUNITY_OFF=LGS\n${NAME}`],
])("%s loses no setting", (_name, text) => {
  expect(read(text)).toMatchObject({ COMMUNITY_OFF: "LGS", OPERATOR_NAME: "Örnek Okul" });
});

test.each([
  ["UTF-16", Buffer.from(`\uFEFF${NAME}`, "utf16le"), "is not UTF-8"],
  ["UTF-16 without its mark", Buffer.from("PORT=80", "utf16le"), "is not UTF-8"],
  ["a Windows code page", Buffer.from(NAME, "latin1"), "is not UTF-8"],
  ["a misspelt name", "DATABSE_URL=postgres://app:secret@db/app", "DATABSE_URL is not a setting"],
  ["a name in lower case", "port=80", "port is not a setting"],
  ["a name with a Turkish capital", `${NAME}\nCOMMUNİTY_OFF=LGS`, "line 2 is neither"],
  ["a line without =", "\n\nDATABASE_URL postgres://app:secret@db/app", "line 3 is neither"],
])("%s is refused, and no value is shown", (_name, bytes, message) => {
  expect(() => read(bytes)).toThrow(message);
  expect(() => read(bytes)).not.toThrow("secret");
});
