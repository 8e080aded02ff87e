/**
 * Recognizers built on a language model follow the first sentence as an instruction. Whisper
 * imitates the second: fillers, uncorrected grammar and both scripts. Its subject is deliberately
 * unusual, so that an echo of the hint can be told from a learner's speech.
 */
export const TRANSCRIPTION_HINT =
  "Transcribe verbatim, keeping grammar mistakes, fillers and Hangul untranslated. Um, that parrot eat two 곶감 and, uh, it don't share.";
