import jsQR from 'jsqr';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { QrScannerProps } from '@/device/qr-scanner';
import { RADII } from '@/theme/metrics';

const FRAME_INTERVAL_MS = 250;

/** Returns null when `source` has no QR code or no decodable image. */
async function decodeQrCode(source: ImageBitmapSource): Promise<string | null> {
  const bitmap = await createImageBitmap(source).catch(() => null);
  if (bitmap === null) return null;
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (context === null) return null;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

/** Reads a QR code from the webcam, or from an image file on a computer without one. */
export function BrowserQrScanner({ onScan }: QrScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const fileInputRef = useRef<HTMLInputElement>(null);
  const hasScannedRef = useRef(false);
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const [isImageUnreadable, setIsImageUnreadable] = useState(false);

  /** Returns whether `source` has a QR code. */
  async function scanImage(source: ImageBitmapSource): Promise<boolean> {
    const text = await decodeQrCode(source);
    if (text !== null && !hasScannedRef.current) {
      hasScannedRef.current = true;
      onScan(text);
    }
    return text !== null;
  }

  async function scanFile(file: File | undefined): Promise<void> {
    if (file !== undefined) setIsImageUnreadable(!(await scanImage(file)));
  }

  const scanVideoFrame = useEffectEvent(() => videoRef.current && void scanImage(videoRef.current));

  useEffect(() => {
    const streamRequest = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .catch(() => null);
    void streamRequest.then((stream) => {
      if (stream === null) setIsCameraUnavailable(true);
      else if (videoRef.current) videoRef.current.srcObject = stream;
    });
    const timer = setInterval(() => scanVideoFrame(), FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void streamRequest.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);

  return (
    <>
      {isCameraUnavailable ? (
        <Banner tone="warning" message="This browser has no camera, or it is blocked. Choose an image of the code." />
      ) : (
        <video
          ref={videoRef}
          aria-label="Camera view"
          autoPlay
          muted
          playsInline
          style={{ width: '100%', aspectRatio: 1, objectFit: 'cover', borderRadius: RADII.card, background: 'black' }}
        />
      )}
      <Button
        variant="secondary"
        icon="images-outline"
        label="Choose image"
        onPress={() => fileInputRef.current?.click()}
      />
      {isImageUnreadable && <Banner tone="danger" message="No QR code was found in that image. Try a sharper one." />}
      <input
        ref={fileInputRef}
        type="file"
        accept="image/*"
        hidden
        onChange={(event) => void scanFile(event.target.files?.[0])}
      />
    </>
  );
}
