import { execFileSync } from 'node:child_process';
import { runInNewContext } from 'node:vm';

export type ReleaseModules = Record<string, { code: string; dependencyIds: string[] }>;

/** Runs `files` and the source files that they import through Metro's release transform. */
export function transformForRelease(platform: string, files: string[]): ReleaseModules {
  const json = execFileSync(
    process.execPath,
    [require.resolve('./transformForRelease'), platform, ...files],
    { env: { ...process.env, NODE_ENV: 'production' }, encoding: 'utf8' },
  );
  return JSON.parse(json);
}

/** Returns a `require` for `modules`. A package is the result of its entry in `packageFactories`. */
export function createModuleLoader(
  modules: ReleaseModules,
  packageFactories: Record<string, () => unknown>,
) {
  return function loadModule(id: string) {
    if (id in packageFactories) return packageFactories[id]();
    if (!(id in modules)) throw new Error(`packageFactories has no entry for "${id}".`);

    const { code, dependencyIds } = modules[id];
    const module = { exports: {} };
    runInNewContext(code, {
      __d: (factory) => factory({}, loadModule, null, null, module, module.exports, dependencyIds),
    });
    return module.exports;
  };
}
