import type { SharedFile, Sharing } from '@/device/sharing';

function saveFile({ uri, fileName }: SharedFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

function createButton(label: string, onClick: () => void): HTMLButtonElement {
  const button = Object.assign(document.createElement('button'), { textContent: label, onclick: onClick });
  button.style.cssText = 'min-height: 44px; font: 600 15px sans-serif';
  return button;
}

/** Shows the PDF in the browser's own viewer, in a dialog with Print, Save and Close. */
async function openPdfDialog(file: SharedFile): Promise<void> {
  // A downloaded file is stored without a MIME type, which the viewer needs.
  const pdfUrl = URL.createObjectURL(new Blob([await (await fetch(file.uri)).blob()], { type: file.mime }));
  const viewer = Object.assign(document.createElement('iframe'), {
    src: `${pdfUrl}#toolbar=0&view=FitH`,
    title: file.fileName,
  });
  viewer.style.cssText = 'grid-column: 1 / -1; width: 100%; height: 100%; border: 0';

  const dialog = document.createElement('dialog');
  dialog.ariaLabel = file.fileName;
  dialog.style.cssText =
    'display: grid; grid-template: 1fr auto / repeat(3, 1fr); gap: 8px; width: 900px; height: 100%; padding: 8px; border: 0; border-radius: 12px';
  dialog.append(
    viewer,
    createButton('Print', () => viewer.contentWindow?.print()),
    createButton('Save', () => saveFile(file)),
    createButton('Close', () => dialog.close()),
  );
  dialog.onclose = () => {
    dialog.remove();
    URL.revokeObjectURL(pdfUrl);
  };
  document.body.append(dialog);
  dialog.showModal();
}

export const browserSharing: Sharing = {
  shareFile: async (file) => (file.mime === 'application/pdf' ? openPdfDialog(file) : saveFile(file)),
};
