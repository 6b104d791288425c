import { APP_NAME } from "@gunbegun/domain/brand";

const GREETING = "Merhaba,";
const LEAD = `${APP_NAME} giriş kodun:`;
const NOTES = [
  "Kod 10 dakika geçerli ve yalnızca bir kez kullanılabilir. Kimseyle paylaşma; biz de senden asla istemeyiz.",
  "Bu kodu sen istemediysen bir şey yapmana gerek yok. Kod olmadan kimse hesabına giremez.",
];

/** The subject holds no code: mail servers log subjects, and locked phones show them. */
export const signInMail = (code: string) => ({
  subject: `${APP_NAME} giriş kodun`,
  text: [GREETING, `${LEAD} ${code}`, ...NOTES].join("\n\n"),
  html: `<!doctype html>
<html lang="tr">
<body style="font:16px/1.5 system-ui,sans-serif;max-width:28em">
<p>${GREETING}</p>
<p>${LEAD}</p>
<p style="font-size:32px;font-weight:700;letter-spacing:4px">${code}</p>
${NOTES.map((note) => `<p>${note}</p>`).join("\n")}
</body>
</html>`,
});
