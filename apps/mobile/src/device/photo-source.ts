export type PhotoSource = object;

export const devicePhotoSource: PhotoSource = {};
