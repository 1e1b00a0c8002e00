/** A photo library that grants access and returns one image, unless a test changes the mocks. */
export function createPhotoPicker() {
  let isPermissionGranted = true;
  return {
    requestPermission: async () => isPermissionGranted,
    hasPermission: async () => isPermissionGranted,
    pickImages: jest.fn(async () => ["file:///library/photo.heic"]),
    getPendingImages: jest.fn(async () => []),

    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
  };
}
