import path from 'node:path';

import {transformFileAsync} from '@babel/core';
import {build} from 'esbuild';

type TransformedWorklet = {__initData: {code: string}; __closure?: unknown};

function isTransformedWorklet(value: unknown): value is TransformedWorklet {
  return typeof value === 'function' && '__initData' in value;
}

/**
 * Returns an expression that rebuilds `worklet` as a worklet runtime does: from
 * the source that the Babel plugin kept, bound to a copy of its closure. It
 * throws if the closure holds a function that is not a worklet.
 */
export function serializeWorklet(worklet: unknown): string {
  const names = new Map<unknown, string>();
  const declarations: string[] = [];

  const declareWorklet = (value: TransformedWorklet): string => {
    const closure = serializeValue(value.__closure);
    const name = `worklet${names.size}`;
    names.set(value, name);
    declarations.push(
      `var ${name} = (${value.__initData.code}).bind({__closure: ${closure}});`,
    );
    return name;
  };

  const serializeValue = (value: unknown): string => {
    if (isTransformedWorklet(value)) {
      return names.get(value) ?? declareWorklet(value);
    }
    if (typeof value === 'function') {
      throw new Error(`function ${value.name} is not a worklet`);
    }
    if (Array.isArray(value)) {
      return `[${value.map(serializeValue).join(',')}]`;
    }
    if (ArrayBuffer.isView(value)) {
      const elements = Object.values(value).join(',');
      return `new ${value.constructor.name}([${elements}])`;
    }
    if (typeof value === 'object' && value !== null) {
      const entries = Object.entries(value).map(
        ([key, entry]) => `${JSON.stringify(key)}:${serializeValue(entry)}`,
      );
      return `{${entries.join(',')}}`;
    }
    return typeof value === 'string' ? JSON.stringify(value) : String(value);
  };

  const name = serializeValue(worklet);
  return `(function () {${declarations.join('\n')} return ${name};})()`;
}

/** In Jest, which applies the plugin: the function that a phone would run. */
export function rebuildWorklet<Worklet>(worklet: Worklet): Worklet {
  return new Function(`return ${serializeWorklet(worklet)}`)();
}

/** Outside Jest: loads a module through the app's Babel configuration. */
export async function importWithWorklets<Module>(
  modulePath: string,
): Promise<Module> {
  const {outputFiles} = await build({
    entryPoints: [path.resolve(modulePath)],
    bundle: true,
    write: false,
    format: 'cjs',
    platform: 'node',
    plugins: [
      {
        name: 'babel',
        setup: bundler =>
          bundler.onLoad({filter: /\.ts$/}, async file => ({
            contents: (await transformFileAsync(file.path))?.code ?? '',
          })),
      },
    ],
  });
  const loaded = {exports: {}};
  new Function('module', 'exports', outputFiles[0].text)(
    loaded,
    loaded.exports,
  );
  return loaded.exports as Module;
}
