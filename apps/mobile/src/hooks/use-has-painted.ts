import { useStore } from "zustand";

import { hasPainted } from "@/services/first-paint";

export const useHasPainted = (): boolean => useStore(hasPainted);
