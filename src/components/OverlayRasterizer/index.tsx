import {type ReactNode, type Ref, useImperativeHandle, useState} from 'react';
import {PixelRatio, Platform, View} from 'react-native';
import Svg from 'react-native-svg';

import type {Size} from 'features/geometry/types';
import {MediaError} from 'features/media/mediaError';

import {styles} from './styles';

export type OverlayRasterizerHandle = {
  /** Resolves to a transparent PNG in base64. Call it once at a time. */
  rasterize(content: ReactNode, size: Size): Promise<string>;
};

type Job = {
  id: number;
  content: ReactNode;
  size: Size;
  svg?: Svg | null;
  resolve: (base64: string) => void;
};

const TIMEOUT_MS = 10_000;
let lastJobId = 0;

/** react-native-svg can only rasterise a mounted view, so this mounts one out of sight. */
export function OverlayRasterizer({ref}: {ref: Ref<OverlayRasterizerHandle>}) {
  const [job, setJob] = useState<Job>();

  useImperativeHandle(ref, () => ({
    rasterize(content, size) {
      let timer: ReturnType<typeof setTimeout>;
      return new Promise<string>((resolve, reject) => {
        const message = `no PNG after ${TIMEOUT_MS} ms`;
        timer = setTimeout(
          () => reject(new MediaError('processingFailed', message)),
          TIMEOUT_MS,
        );
        setJob({id: ++lastJobId, content, size, resolve});
      }).finally(() => {
        clearTimeout(timer);
        setJob(undefined);
      });
    },
  }));

  if (!job) {
    return null;
  }
  const {width, height} = job.size;
  // The PNG has the view's size in physical pixels.
  const viewSize = {
    width: Math.ceil(width / PixelRatio.get()),
    height: Math.ceil(height / PixelRatio.get()),
  };
  // iOS knows no size until the view is first drawn. Android would read this one as pixels.
  const options = Platform.OS === 'ios' ? viewSize : undefined;
  // A new view for each job, so that its layout proves the content is mounted.
  return (
    <View
      key={job.id}
      aria-hidden
      style={styles.container}
      onLayout={() =>
        requestAnimationFrame(() => job.svg?.toDataURL(job.resolve, options))
      }>
      <Svg
        ref={svg => {
          job.svg = svg;
        }}
        style={styles.svg}
        {...viewSize}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none">
        {job.content}
      </Svg>
    </View>
  );
}
