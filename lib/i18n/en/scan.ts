export const scan = {
  title: 'Scan document',
  capture: 'Take picture',
  captureHint: 'Lay the document flat, in good light.',
  cropHint: 'Drag the edges to fit the document.',
  edge: { left: 'Left edge', top: 'Top edge', right: 'Right edge', bottom: 'Bottom edge' },
  retake: 'Retake',
  use: 'Use picture',
  confirm: 'Fill in and check the details below against the document. The picture is kept only when you save.',
  discard: 'Discard picture',
  document: 'Document',
  picture: 'Picture of the guest’s document',
  enlarge: 'Enlarge picture',
  showWhole: 'Show whole picture',
  missing: 'The picture of this document is not on this device.',
  remove: {
    action: 'Remove picture',
    title: 'Remove this picture?',
    message: 'It is deleted from this device. The guest’s details stay, and so do the copies in earlier backups.',
  },
  asking: {
    title: 'Waiting for the camera',
    message: 'Allow the camera to photograph the guest’s document.',
  },
  denied: {
    title: 'Camera permission is off',
    message:
      'Scanning needs the camera to photograph the guest’s document. Allow it in the settings, or type the details yourself.',
  },
  broken: {
    title: 'The camera did not start',
    message: 'Another app may be using it. Go back and try again, or type the details yourself.',
  },
  openSettings: 'Open settings',
  browserSettings: 'In a browser, allow the camera from the icon beside the address, then scan again.',
  manual: 'Enter details manually',
} as const;
