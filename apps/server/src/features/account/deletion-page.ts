import { AFTER_DELETION } from "@gunbegun/domain/account/after-deletion";
import { DELETION_PATH } from "@gunbegun/domain/account/deletion";
import { APP_NAME } from "@gunbegun/domain/brand";
import escape from "escape-html";

export const CODE_PATH = `${DELETION_PATH}/code`;

export type Field = "email" | "code" | "confirm";

/** What was typed so far, and what is wrong with it. */
export type Form = Partial<Record<Field, string>> & { problem?: { field: Field; text: string } };

const STYLE = `
:root { color-scheme: light dark; --page: #fff; --card: #f5f5f5; --line: #737373; --text: #171717; --quiet: #525252; --danger: #b91c1c }
@media (prefers-color-scheme: dark) {
  :root { --page: #000; --card: #0a0a0a; --text: #fafafa; --quiet: #a3a3a3; --danger: #f87171 }
}
* { box-sizing: border-box }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif }
main { max-width: 28rem; margin: auto; padding: 48px 16px; overflow-wrap: anywhere }
h1 { margin: 0 0 16px; font-size: 1.875rem; line-height: 1.2 }
p { margin: 0 0 16px; color: var(--quiet) }
a, strong { color: var(--text) }
a { display: inline-block; padding: 12px 0 }
label { display: block; margin: 24px 0 8px; font-weight: 600 }
input, button { width: 100%; min-height: 52px; padding: 0 16px; border-radius: 12px; font: inherit }
input { border: 1px solid var(--line); background: var(--card); color: inherit }
button { margin: 24px 0 8px; border: 0; background: var(--text); color: var(--page); font-weight: 600; cursor: pointer }
button:active { opacity: 0.7 }
button.danger { background: var(--danger) }
[aria-invalid] { border-color: var(--danger) }
#problem { margin: 8px 0 0; color: var(--danger) }`;

const layout = (title: string, body: string) => `<!doctype html>
<html lang="tr">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${APP_NAME}</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
</head>
<body><main><p>${APP_NAME}</p><h1>${title}</h1>${body}</main></body>
</html>`;

function field(form: Form, name: Field, label: string, attributes: string): string {
  const problem = form.problem?.field === name ? form.problem.text : undefined;
  const invalid = problem ? 'aria-invalid="true" aria-describedby="problem" autofocus' : "";
  return `<label for="${name}">${label}</label>
<input id="${name}" name="${name}" value="${escape(form[name] ?? "")}" required ${attributes} ${invalid}>
${problem ? `<p id="problem" role="alert">${problem}</p>` : ""}`;
}

export const addressPage = (form: Form = {}) =>
  layout(
    "Hesabını sil",
    `<p>Hesabınla birlikte paylaşımların, yorumların, beğenilerin, arkadaşlıkların ve mesajların kalıcı olarak silinir.</p>
<p>Günlüğün ve planın bizde değil, yalnızca telefonunda. Hesabın telefonunda açıksa uygulama internete bağlandığında, çıkış yaptıysan aynı adresle yeniden girdiğinde onlar da silinir.</p>
<p><strong>${AFTER_DELETION.title}</strong></p>
${AFTER_DELETION.points.map((point) => `<p>${point}</p>`).join("\n")}
<form method="post" action="${CODE_PATH}">
${field(form, "email", "E-posta", 'inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false"')}
<button>Kod gönder</button>
</form>`,
  );

export function confirmPage(form: Form): string {
  const email = escape(form.email ?? "");
  return layout(
    "Son adım",
    `<p><strong>${email}</strong> adresine altı haneli bir kod gönderdik. Silme işlemi geri alınamaz.</p>
<form method="post" action="${DELETION_PATH}">
<input type="hidden" name="email" value="${email}">
${field(form, "code", "Giriş kodu", 'inputmode="numeric" autocomplete="one-time-code"')}
${field(form, "confirm", "Onaylamak için SİL yaz", 'autocomplete="off" autocapitalize="characters"')}
<button class="danger">Hesabımı kalıcı olarak sil</button>
</form>
<a href="${DELETION_PATH}">Başa dön</a>`,
  );
}

export const donePage = () =>
  layout(
    "Hesabın silindi",
    "<p>Bu adrese bağlı bir hesap artık yok. Yolun açık olsun; dönmek istersen aynı adresle yeniden başlayabilirsin.</p>",
  );

/** Only someone who has read the address's mail gets this far, so it tells a stranger nothing. */
export const noAccountPage = (email: string) =>
  layout(
    "Bu adreste hesap yok",
    `<p><strong>${escape(email)}</strong> adresine bağlı bir hesap bulamadık, bu yüzden hiçbir şey silinmedi. Uygulamaya başka bir adresle girmiş olabilirsin.</p>
<a href="${DELETION_PATH}">Başka bir adres dene</a>`,
  );
