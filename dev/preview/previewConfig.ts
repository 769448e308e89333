/** The loopback addresses that the development stack passes to the preview. */
export type PreviewConfig = {apiUrl: string; cameraUrl: string};
