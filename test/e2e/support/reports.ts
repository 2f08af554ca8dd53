import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { Phone } from './phone';

export async function openNewReport(phone: Phone) {
  await phone.openTab('More');
  await phone.tapButton('Reports');
  await phone.tapButton('New report');
}

/** Generates a report from a tab screen, selecting each of `optionNames`. Returns the displayed code. */
export async function generateReport(phone: Phone, optionNames: string[] = []) {
  await openNewReport(phone);
  for (const name of optionNames) await phone.tapOption(name);
  await phone.tapButton('Generate PDF');
  return phone.getByTestId('verify-code').innerText();
}

/** Returns the HTML that the app last passed to the printer. */
export function readPrintedHtml(phone: Phone) {
  return phone.page.evaluate(() => sessionStorage.getItem('lastPrintedHtml') ?? '');
}

/** Shares the open report and saves it from the preview's dialog. */
export async function saveSharedPdf(phone: Phone) {
  await phone.tapButton('Share');
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.tapSheetButton('Save');
  const download = await downloadEvent;
  await phone.tapSheetButton('Close');
  return { fileName: download.suggestedFilename(), pdf: await readFile(await download.path()) };
}

export async function goBack(phone: Phone, screenCount: number) {
  for (let index = 0; index < screenCount; index += 1) await phone.tapButton('Back');
}

export async function openVerify(phone: Phone) {
  await phone.openTab('More');
  await phone.tapButton('Verify a report');
}

export async function verifyTypedCode(phone: Phone, codeText: string) {
  await openVerify(phone);
  await phone.fillField('Report code', codeText);
  await phone.tapButton('Verify');
}

export async function verifyImage(phone: Phone, png: Buffer) {
  await openVerify(phone);
  await phone.tapButton('Scan QR code');
  await phone.pickPhoto('Choose image', png, 'image/png');
  await expect(phone.getButton('Done')).toBeVisible();
}

/** Replaces the browser's camera with a video stream of `png`. */
export function installCameraImage(phone: Phone, png: Buffer) {
  return phone.page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
    // A canvas stream emits a frame only after a draw.
    setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 200);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, png.toString('base64'));
}
