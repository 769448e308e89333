import {useWindowDimensions} from 'react-native';

const phoneSizes = [
  {width: 320, height: 568},
  {width: 390, height: 844},
  {width: 430, height: 932},
  {width: 768, height: 1024},
];

function resizePhone(width: number, height: number): void {
  window.frameElement?.setAttribute('width', String(width));
  window.frameElement?.setAttribute('height', String(height));
}

export function DeviceControls({deviceId}: {deviceId: string}) {
  const {width, height} = useWindowDimensions();
  const otherDeviceId = deviceId === 'a' ? 'b' : 'a';
  return (
    <fieldset>
      <legend>Phone {deviceId}</legend>
      {phoneSizes.map(size => (
        <button
          key={size.width}
          aria-pressed={size.width === Math.min(width, height)}
          onClick={() => resizePhone(size.width, size.height)}>
          {size.width}
        </button>
      ))}
      <button onClick={() => resizePhone(height, width)}>Rotate</button>
      <button onClick={() => window.open(`/?device=${otherDeviceId}`)}>
        Open a second phone
      </button>
    </fieldset>
  );
}
