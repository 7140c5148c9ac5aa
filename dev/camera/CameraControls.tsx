import type { ReactNode } from 'react';

import { useCameraSettings, type CameraSource, type RoomLight } from './cameraSettings';
import type { FigureAction } from './figure/figureScene';

const sourceLabels: Record<CameraSource, string> = {
  figure: 'Generated figure',
  webcam: 'Webcam',
  video: 'Looping video',
  noCamera: 'No camera',
  cameraFailed: 'Camera failed',
  modelLoading: 'Model loading',
  modelFailed: 'Model failed',
};

const actionLabels: Record<FigureAction, string> = {
  exercise: 'Exercise',
  standStill: 'Stand still',
  goShallow: 'Go shallow',
  turn: 'Turn',
  stepOut: 'Step out',
  standTooClose: 'Stand too close',
};

const lightLabels: Record<RoomLight, string> = { bright: 'Bright', dim: 'Dim' };

const speedLabels: Record<string, string> = {
  0: 'Frozen',
  1: '1×',
  5: '5×',
  20: '20×',
  60: '60×',
  600: '600×',
};

interface SelectProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

function Select<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: SelectProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function CameraControls(): ReactNode {
  const settings = useCameraSettings();
  return (
    <>
      <Select
        label="Camera source"
        optionLabels={sourceLabels}
        value={settings.source}
        onChange={(source) => useCameraSettings.setState({ source })}
      />
      <label>
        Video file
        <input
          type="file"
          accept="video/*"
          onChange={(event) =>
            useCameraSettings.setState({
              source: 'video',
              videoFile: event.target.files?.[0] ?? null,
            })
          }
        />
      </label>
      <Select
        label="Figure action"
        optionLabels={actionLabels}
        value={settings.figureAction}
        onChange={(figureAction) => useCameraSettings.setState({ figureAction })}
      />
      <Select
        label="Room light"
        optionLabels={lightLabels}
        value={settings.roomLight}
        onChange={(roomLight) => useCameraSettings.setState({ roomLight })}
      />
      <Select
        label="Figure speed"
        optionLabels={speedLabels}
        value={String(settings.speedFactor)}
        onChange={(speedFactor) => useCameraSettings.setState({ speedFactor: Number(speedFactor) })}
      />
    </>
  );
}
