import type { FastifyInstance } from "fastify";
import helmet from "helmet";

import type { Settings } from "../settings";

const SELF = "'self'";

/** Nothing loads from, or is sent to, any other origin. */
const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: [SELF],
  // React Native for Web writes its style sheets into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  fontSrc: [SELF],
  // The share card is drawn in the page, and downloaded music plays from the browser's cache.
  imgSrc: [SELF, "data:", "blob:"],
  mediaSrc: [SELF, "blob:"],
  connectSrc: [SELF, "data:", "blob:"],
  manifestSrc: [SELF],
  formAction: [SELF],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** On for every server, so that the browser tests run under the policy that students get. */
export function addSecurityHeaders(app: FastifyInstance, { publicUrl }: Settings): void {
  // Helmet itself, since Fastify's plugin for it works the policy out anew for every call.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: publicUrl?.startsWith("https:") ? { includeSubDomains: false } : false,
    xFrameOptions: { action: "deny" },
  });
  app.addHook("onRequest", (request, reply, done) => {
    // Replies are private, unless their route sets a rule of its own.
    reply.header("cache-control", "no-store");
    setHeaders(request.raw, reply.raw, () => done());
  });
}
