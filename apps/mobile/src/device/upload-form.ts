interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** Creates a multipart body with `file` as its only part. */
export function createUploadForm(file: LocalFile): FormData {
  const form = new FormData();
  // React Native's FormData accepts a file URI, which the DOM types don't declare.
  form.append('file', file as unknown as Blob);
  return form;
}
