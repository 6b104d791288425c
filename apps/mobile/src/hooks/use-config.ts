import type { Config } from "@gunbegun/domain/content";
import { quoteFor, type Quote } from "@gunbegun/domain/quote/quote";

import { useToday } from "@/stores/clock-store";
import { configShelf, withBundled } from "@/stores/config-store";

import { useStored } from "./use-stored";

export const useConfig = (): Config => withBundled(useStored(configShelf));

export function useTodaysQuote(): Quote {
  return quoteFor(useConfig().quotes, useToday());
}
