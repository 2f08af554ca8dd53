export const photos = {
  label: 'Photo',
  take: 'Take photo',
  choose: 'Choose photo',
  retake: 'Retake photo',
  chooseAnother: 'Choose another',
  remove: 'Remove photo',
  view: 'View photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  unavailable: "Needs connection. This photo isn't on this phone yet.",
  notUploaded: 'This photo is still on the phone that took it. It shows here once that phone has synced.',
  unreadable: "That photo couldn't be opened. Try another one.",
  cameraDeniedTitle: 'The camera is turned off for Roadtally',
  cameraDeniedMessage:
    "Allow it in your phone's settings to take photos here. You can still choose a photo you already have.",
} as const;
