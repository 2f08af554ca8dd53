import { create as createQrCode } from 'qrcode';

import { type Html, html } from './html';

// The QR standard requires a blank border of four modules.
const QUIET_ZONE_MODULES = 4;

/** Returns an inline SVG, because the iOS printer cannot load a local image. */
export function renderQrSvg(text: string): Html {
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'Q' });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`;
    }
  }
  const size = modules.size + 2 * QUIET_ZONE_MODULES;
  return html`<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}" /></svg>`;
}
