import type { Config } from "@gunbegun/domain/content";
import { quoteFor, type Quote } from "@gunbegun/domain/quote";

import { BUNDLED_CONFIG } from "@/constants/bundled-config";
import { useToday } from "@/stores/clock-store";
import { configShelf } from "@/stores/config-store";

import { useStored } from "./use-stored";

export const useConfig = (): Config => useStored(configShelf) ?? BUNDLED_CONFIG;

export function useTodaysQuote(): Quote {
  return quoteFor(useConfig().quotes, useToday());
}
