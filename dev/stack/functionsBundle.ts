import { mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import esbuild from 'esbuild';
import functionsPackage from '../../functions/package.json';
import { resolveProjectPath } from './paths';

/** Builds the dev entry into `outputDirectory`, as a package that the Functions emulator loads. */
export async function bundleFunctions(
  outputDirectory: string,
  watchSources: boolean,
): Promise<{ stop(): Promise<void> }> {
  await mkdir(outputDirectory);
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(functionsPackage),
  );
  await symlink(
    resolveProjectPath('node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );

  const buildContext = await esbuild.context({
    entryPoints: [resolveProjectPath('dev/functions/index.ts')],
    outfile: path.join(outputDirectory, functionsPackage.main),
    bundle: true,
    platform: 'node',
    // The emulator loads these two itself and must share them with the bundle.
    external: ['firebase-admin', 'firebase-functions'],
  });
  await buildContext.rebuild();
  if (watchSources) {
    await buildContext.watch();
  }
  return { stop: () => buildContext.dispose() };
}
