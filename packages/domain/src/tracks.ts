import * as z from "zod/mini";

export const TRACKS = ["YKS", "LGS"] as const;
export const trackSchema = z.enum(TRACKS);
export type Track = z.infer<typeof trackSchema>;

export const SUBJECTS: Record<Track, readonly string[]> = {
  YKS: [
    "Türkçe",
    "Edebiyat",
    "Matematik",
    "Geometri",
    "Fizik",
    "Kimya",
    "Biyoloji",
    "Tarih",
    "Coğrafya",
    "Felsefe",
    "Din Kültürü",
    "İngilizce",
  ],
  LGS: ["Türkçe", "Matematik", "Fen Bilimleri", "İnkılap Tarihi", "Din Kültürü", "İngilizce"],
};

export const ALL_SUBJECTS = [...new Set(TRACKS.flatMap((track) => SUBJECTS[track]))];

export const EXAM_KIND = "Deneme";

/** Study that belongs to no one subject. A task can name one in place of its subject. */
export const STUDY_KINDS = ["Dershane", "Etüt", EXAM_KIND] as const;
