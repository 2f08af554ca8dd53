export const photos = {
  label: 'Photo',
  take: 'Take photo',
  choose: 'Choose photo',
  remove: 'Remove photo',
  view: 'View photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  unavailable: "Needs connection. This photo isn't on this phone yet.",
  unreadable: "That photo couldn't be opened. Try another one.",
  cameraDeniedTitle: 'The camera is turned off for Roadtally',
  cameraDeniedMessage:
    "Allow it in your phone's settings to take photos here. You can still choose a photo you already have.",
} as const;
