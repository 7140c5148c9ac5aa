// Usage: node transformForRelease.js PLATFORM FILE...
// Prints, as JSON, each FILE and the source files it imports as Metro emits them for a release.
// It is a process of its own because Metro's transformer must not run under Jest's module loader.
const fs = require('node:fs');
const path = require('node:path');

const metroConfig = require('../../metro.config');

const { projectRoot, transformer, transformerPath } = metroConfig;
const [platform, ...entryFiles] = process.argv.slice(2);

/** Returns the project-relative file that `specifier` names, or null for a package. */
function resolveSourceFile(specifier, importingFile) {
  if (specifier.startsWith('@/')) return `src/${specifier.slice(2)}.ts`;
  if (!specifier.startsWith('.')) return null;
  return `${path.posix.join(path.posix.dirname(importingFile), specifier)}.ts`;
}

async function transformFile(file) {
  const source = fs.readFileSync(path.join(projectRoot, file));
  return require(transformerPath).transform(transformer, projectRoot, file, source, {
    ...(await transformer.getTransformOptions()).transform,
    type: 'module',
    platform,
    dev: false,
    minify: true,
    inlinePlatform: true,
    unstable_transformProfile: 'hermes-stable',
    customTransformOptions: { engine: 'hermes', reactCompiler: 'true', routerRoot: 'src/app' },
  });
}

async function printModules() {
  const modules = {};
  const files = new Set(entryFiles);
  for (const file of files) {
    const { output, dependencies } = await transformFile(file);
    const dependencyIds = dependencies.map(({ name }) => {
      const sourceFile = resolveSourceFile(name, file);
      if (sourceFile !== null) files.add(sourceFile);
      return sourceFile ?? name;
    });
    modules[file] = { code: output[0].data.code, dependencyIds };
  }
  process.stdout.write(JSON.stringify(modules));
}

void printModules();
