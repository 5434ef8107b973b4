/**
 * The frame's only inline script: it runs the page script that its parent hands over. It does
 * nothing outside a sandbox, so allowing its hash opens no door in the app's own origin.
 */
export const FRAME_LOADER =
  "onmessage=e=>{if(origin!=='null'||e.source!==parent)return;onmessage=null;const s=document.createElement('script');s.src=URL.createObjectURL(new Blob([e.data],{type:'text/javascript'}));document.head.append(s)}";

const FRAME_LOADER_HASH = "'sha256-3MHQalbkgWem8Zz6tK+Grejnang3Nd+WxP0aacHMOus='";

/** A `srcdoc` frame inherits the app's content security policy, which must allow these too. */
export const ENGINE_SOURCES = {
  scriptSrc: [FRAME_LOADER_HASH, 'blob:', "'wasm-unsafe-eval'"],
  workerSrc: ['blob:'],
};

const FRAME_POLICY = [
  "default-src 'none'",
  `script-src ${ENGINE_SOURCES.scriptSrc.join(' ')}`,
  `worker-src ${ENGINE_SOURCES.workerSrc.join(' ')}`,
].join('; ');

export const FRAME_HTML = `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${FRAME_POLICY}"><script>${FRAME_LOADER}</script>`;
