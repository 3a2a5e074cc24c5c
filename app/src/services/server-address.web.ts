// The server that sent this page set its base, sub-path included.
export const serverUrl = document.baseURI.replace(/\/+$/, '');

export const appPath = new URL(document.baseURI).pathname.replace(/\/+$/, '');
