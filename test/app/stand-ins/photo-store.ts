export const fakePhotoStore = () => ({});
