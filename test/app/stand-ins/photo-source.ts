export const fakePhotoSource = () => ({});
