export const AI_ENDPOINTS = ['TRANSCRIPTION', 'CHAT', 'SPEECH'];

/** Returns the functions' settings for a service that has all three endpoints under `/v1`. */
export function createAiEnv(aiUrl: string): Record<string, string> {
  const endpointEntries = AI_ENDPOINTS.flatMap(endpoint => [
    [`AI_${endpoint}_URL`, `${aiUrl}/v1`],
    [`AI_${endpoint}_MODEL`, 'local'],
    [`AI_${endpoint}_KEY`, 'local'],
  ]);
  return { ...Object.fromEntries(endpointEntries), AI_SPEECH_VOICE: 'slt' };
}
