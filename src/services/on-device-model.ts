export interface ModelRequest {
  instructions: string;
  prompt: string;
}

/** A language model that runs on the device and makes no network call. */
export interface OnDeviceModel {
  isAvailable(): boolean;
  generateText(request: ModelRequest): Promise<string>;
}
