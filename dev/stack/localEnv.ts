import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseConfig, type Environment } from '../../functions/src/config';
import { AI_ENDPOINTS, createAiEnv } from './aiEnv';
import { resolveProjectPath } from './paths';
import { StartupError } from './startupError';

/** Parses the text of `.env.local` into overrides of the functions' settings. */
export function parseLocalEnv(text: string): Environment {
  const localEnv = parseEnv(text) as Environment;
  for (const endpoint of AI_ENDPOINTS) {
    const [urlName, modelName] = [`AI_${endpoint}_URL`, `AI_${endpoint}_MODEL`];
    if (urlName in localEnv !== modelName in localEnv) {
      throw new StartupError(
        `Set both ${urlName} and ${modelName} in .env.local, or neither.`,
      );
    }
  }
  try {
    parseConfig({ ...createAiEnv('http://localhost'), ...localEnv });
  } catch (error) {
    throw new StartupError(`Fix .env.local: ${(error as Error).message}`);
  }
  return localEnv;
}

export function readLocalEnv(): Environment {
  const filePath = resolveProjectPath('.env.local');
  return existsSync(filePath)
    ? parseLocalEnv(readFileSync(filePath, 'utf8'))
    : {};
}
