export type Reply = {code: number} & Record<string, unknown>;

export const SUCCESS = {code: 0, desc: '', msg: ''};
export const FAILURE = {...SUCCESS, code: 1};
const UNSUPPORTED_KEY = {...SUCCESS, code: -1};

const FORMAT_KEYS = ['resolution', 'project_fps', 'movvfr'];
const EXPOSURE_RANGE = {min: -96, max: 96, step: 1};

export type FakeCameraSettings = {
  values: Record<string, string>;
  read(key: string, isRecording: boolean): Reply;
  write(key: string, value: string, isRecording: boolean): Reply;
};

/** As on the camera, options and read-only flags depend on other settings. */
export function createFakeCameraSettings(): FakeCameraSettings {
  const values: Record<string, string> = {
    resolution: '1920x1080',
    project_fps: '29.97',
    movvfr: 'Off',
    ev_choice: '0',
    ev: '0',
    iso: 'Auto',
    sht_operation: 'Speed',
    shutter_time: '1/1000',
    shutter_angle: '180',
  };

  function listOptions(key: string): string[] | undefined {
    const highRates = values.resolution === '4K' ? [] : ['240'];
    return {
      resolution: ['4K', '1920x1080'],
      project_fps: ['23.98', '25', '29.97', '50', '59.94'],
      movvfr: ['Off', '60', '120', ...highRates],
      ev_choice: ['-3', '-2', '-1', '0', '1', '2', '3'],
      iso: ['Auto', '400', '800', '1600', '3200'],
      sht_operation: ['Speed', 'Angle'],
      shutter_time: ['1/250', '1/500', '1/1000', '1/2000', '1/4000'],
      shutter_angle: ['Auto', '45', '90', '180', '360'],
    }[key];
  }

  function isReadOnly(key: string, isRecording: boolean): boolean {
    const unusedShutterKey =
      values.sht_operation === 'Speed' ? 'shutter_angle' : 'shutter_time';
    return (
      key === unusedShutterKey || (isRecording && FORMAT_KEYS.includes(key))
    );
  }

  return {
    values,
    read(key, isRecording) {
      if (!(key in values)) {
        return UNSUPPORTED_KEY;
      }
      const opts = listOptions(key);
      const ro = Number(isReadOnly(key, isRecording));
      return opts
        ? {code: 0, key, ro, type: 1, value: values[key], opts}
        : {
            code: 0,
            key,
            ro,
            type: 2,
            value: Number(values[key]),
            ...EXPOSURE_RANGE,
          };
    },
    write(key, value, isRecording) {
      if (!(key in values)) {
        return UNSUPPORTED_KEY;
      }
      if (
        isReadOnly(key, isRecording) ||
        listOptions(key)?.includes(value) === false
      ) {
        return FAILURE;
      }
      values[key] = value;
      if (!listOptions('movvfr')?.includes(values.movvfr)) {
        values.movvfr = 'Off';
      }
      return SUCCESS;
    },
  };
}
