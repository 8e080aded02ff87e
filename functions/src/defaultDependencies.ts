import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createAiClient } from './ai/aiClient';
import { parseConfig, type Environment } from './config';
import type { ServerDependencies } from './dependencies';

export function createDefaultDependencies(
  environment: Environment,
): ServerDependencies {
  const config = parseConfig(environment);
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    ai: createAiClient(config.ai, logger),
    clock: { getEpochMs: Date.now },
    logger,
    limits: config.limits,
  };
}
