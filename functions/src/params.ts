/** Declares what `firebase deploy` asks the operator for. `config.ts` reads the values. */
import {
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import type { DeployOptions } from './createFunctions';
import { DEFAULT_USAGE_LIMITS } from './domain/usage';

const AI_ENDPOINTS = ['TRANSCRIPTION', 'CHAT', 'SPEECH'];

export function declareParams(): DeployOptions {
  for (const endpoint of AI_ENDPOINTS) {
    defineString(`AI_${endpoint}_URL`, {
      description:
        'Base URL of an OpenAI-style API, such as https://ai.example.com/v1',
    });
    defineString(`AI_${endpoint}_MODEL`);
  }
  defineString('AI_SPEECH_VOICE');
  defineString('AI_CHAT_REASONING_EFFORT', {
    description:
      'The lowest reasoning_effort of the chat model, such as none. Empty if it does not reason',
    default: '',
  });
  defineInt('LEARNER_DAILY_MINUTES', {
    description: 'Minutes of talk for one learner in a UTC day',
    default: DEFAULT_USAGE_LIMITS.learnerDailyMinutes,
  });
  defineInt('PROJECT_DAILY_MINUTES', {
    description: 'Minutes of talk for all learners in a UTC day',
    default: DEFAULT_USAGE_LIMITS.projectDailyMinutes,
  });
  defineInt('NEW_ACCOUNT_PERCENT', {
    description:
      'Percentage of PROJECT_DAILY_MINUTES open to accounts under a day old',
    default: DEFAULT_USAGE_LIMITS.newAccountPercent,
  });
  return {
    secrets: AI_ENDPOINTS.map(endpoint => defineSecret(`AI_${endpoint}_KEY`)),
    minInstances: defineInt('MIN_INSTANCES', {
      description: 'Warm instances of startSession and of voiceTurn',
      default: 1,
    }),
    maxInstances: defineInt('MAX_INSTANCES', {
      description: 'Maximum instances of each function',
      default: 10,
    }),
  };
}
