declare module 'metro-runtime/modules/HMRClient' {
  export default class HMRClient {
    constructor(url: string);
    send(message: string): void;
    enable(): void;
  }
}
