export const activity = {
  title: "Bildirimler",
  new: "Yeni",
  empty: {
    title: "Şimdilik yeni bir şey yok",
    body: "Yorumlar, beğeniler ve arkadaşlık istekleri burada birikir.",
  },
  kinds: {
    comment: "{{name}} paylaşımına yorum yazdı",
    like: "{{name}} paylaşımını beğendi",
    friend_request: "{{name}} seninle arkadaş olmak istiyor",
    friend_accepted: "{{name}} ile artık arkadaşsınız",
    cheer: "{{name}} sana moral verdi",
    contact_request: "{{name}} sana iletişim isteği gönderdi",
    contact_accepted: "{{name}} iletişim isteğini kabul etti",
    contact_declined: "{{name}} şu an iletişim isteğini kabul edemiyor",
    badge: "Yeni rozetin: {{badge}}",
    post_under_review: "Bir paylaşımın, bir moderatör bakana kadar gizlendi",
    teacher_approved: "Öğretmen hesabın onaylandı",
    teacher_rejected: "Öğretmen başvurun onaylanmadı; hesabın öğrenci olarak sürüyor",
  },
  care: "Bu bir ceza değil. Zorlanıyorsan yalnız değilsin; arayabileceğin numaralar için dokun.",
  waiting: "{{label}}, {{value}} yeni",
} as const;
