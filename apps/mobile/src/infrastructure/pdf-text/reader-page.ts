const NO_NETWORK = "default-src 'none'; script-src 'unsafe-inline'; form-action 'none'";

/** The page that the phone's WebView shows. It can run its own script and reach nothing. */
export const readerPage = (script: string) =>
  `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${NO_NETWORK}"><script>${script}</script>`;
