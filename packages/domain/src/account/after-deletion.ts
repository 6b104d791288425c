/** What outlives a deleted account, as the privacy notice, the deletion screen and page all say it. */
export const AFTER_DELETION = {
  title: "Hesabın silinince ne kalır?",
  points: [
    "Her hesaptan yalnızca rastgele numarasının bir özeti kalır. Adını ya da adresini içermez; telefonun, hesabın silindiğini bununla anlar.",
    "Hesabın askıdaysa e-posta adresinin bir özeti bir yıl saklanır. Aynı posta kutusuyla dönersen hesabın yine askıda olur.",
    "Öğretmen onayı aldıysan ve hakkında sonuçlanmamış bir şikâyet varsa (küfür ve taciz listesine takılan bir yazın da şikâyet sayılır); şikâyet edilen yazı, şikâyet edenin gösterdiği önceki mesajlar, adın, onay notun ve adresinin özeti, şikâyet sonuçlanana kadar, en fazla 90 gün saklanır. Şikâyet askıyla sonuçlanırsa o özet bir yıl kalır ve aynı posta kutusundaki hesapların da askıya alınır.",
  ],
} as const;
