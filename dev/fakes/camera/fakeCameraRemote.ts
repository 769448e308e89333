import axios from 'axios';

export const DEFAULT_FAKE_CAMERA_PORT = 8090;

export type FakeCameraRemote = {
  rollBallIn(): Promise<void>;
  hitBall(): Promise<void>;
  setFaults(faults: {
    isConnectionDropped?: boolean;
    isOwnedByAnotherClient?: boolean;
    isCardMissing?: boolean;
  }): Promise<void>;
};

/** Controls a fake camera that runs in another process. */
export function createFakeCameraRemote(cameraUrl: string): FakeCameraRemote {
  const http = axios.create({baseURL: `${cameraUrl}/dev`});
  return {
    async rollBallIn() {
      await http.post('/roll-ball-in');
    },
    async hitBall() {
      await http.post('/hit-ball');
    },
    async setFaults(faults) {
      await http.post('/faults', faults);
    },
  };
}
