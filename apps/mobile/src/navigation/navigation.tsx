import "@/components/ui/styled-controls";

import type { User } from "@gunbegun/domain/api/account/profile";
import { APP_NAME } from "@gunbegun/domain/brand";
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect } from "react";

import { UpdateBanner } from "@/components/app/update-banner";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { Later } from "@/components/ui/later";
import { ToastHost } from "@/components/ui/toast-host";
import { TodayContext } from "@/components/ui/today";
import { PALETTES, type Scheme } from "@/constants/theme";
import { useServerSync } from "@/hooks/use-server-sync";
import { useScheme } from "@/hooks/use-theme";
import { useClockKeeping } from "@/hooks/use-time-keeping";
import { queryClient } from "@/queries/client";
import { awaitFirstPaint } from "@/services/first-paint";
import { hideSplash } from "@/services/splash";
import { handOverToast } from "@/services/toast";
import { dropUndoOffers } from "@/services/undo";
import { useToday } from "@/stores/clock-store";

import { linkingFor, type Status } from "./linking";
import { Stack } from "./stack";
import { WhileSignedIn } from "./while-signed-in";

const DOCUMENT_TITLE = { formatter: () => APP_NAME };

function navigationTheme(scheme: Scheme): Theme {
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const { page, ink, line } = PALETTES[scheme];
  return {
    ...base,
    colors: { ...base.colors, background: page, card: page, text: ink, border: line },
  };
}

function onReady() {
  hideSplash();
  awaitFirstPaint();
}

function ServerSync({ isSignedIn }: { isSignedIn: boolean }) {
  useServerSync(isSignedIn);
  return null;
}

function Toasts() {
  // What was said while the app was starting had no host yet.
  useEffect(handOverToast, []);
  return <ToastHost />;
}

/** The screens, and all that they stand on: the keyboard, the server's data, toasts. */
export function Navigation({ status, user }: { status: Status; user: User | null }) {
  const theme = navigationTheme(useScheme());
  useClockKeeping();
  // What one student removed is not offered to the next.
  useEffect(() => dropUndoOffers, [user?.id]);
  return (
    <KeyboardProvider>
      <QueryClientProvider client={queryClient}>
        <TodayContext value={useToday()}>
          <NavigationContainer
            key={user?.id ?? status}
            theme={theme}
            linking={linkingFor(status)}
            documentTitle={DOCUMENT_TITLE}
            onReady={onReady}
          >
            <Stack status={status} />
            {user && (
              <Later>
                <WhileSignedIn />
              </Later>
            )}
          </NavigationContainer>
          <Later>
            <ServerSync isSignedIn={user !== null} />
            <UpdateBanner />
            <Toasts />
          </Later>
        </TodayContext>
      </QueryClientProvider>
    </KeyboardProvider>
  );
}
