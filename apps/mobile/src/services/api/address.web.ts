/** The web build is served by the server that it talks to. */
export const API_URL = window.location.origin;
