/* global AudioWorkletProcessor, registerProcessor */

const BUFFER_SAMPLE_COUNT = 512;
const RENDER_QUANTUM_SAMPLE_COUNT = 128;
const PCM_MAX = 32767;
/** The engine treats all-zero audio as a dead microphone, so about -80 dBFS of noise is added. */
const NOISE_FLOOR_AMPLITUDE = 4 / PCM_MAX;

/** Posts its input as 16-bit PCM in real time, also while no source is connected. */
class CaptureProcessor extends AudioWorkletProcessor {
  buffer = new Int16Array(BUFFER_SAMPLE_COUNT);
  sampleCount = 0;

  process([[channel]]) {
    for (let index = 0; index < RENDER_QUANTUM_SAMPLE_COUNT; index++) {
      const noise = (Math.random() * 2 - 1) * NOISE_FLOOR_AMPLITUDE;
      const sample = Math.max(-1, Math.min(1, (channel?.[index] ?? 0) + noise));
      this.buffer[this.sampleCount++] = Math.round(sample * PCM_MAX);
    }
    if (this.sampleCount === BUFFER_SAMPLE_COUNT) {
      this.port.postMessage(this.buffer);
      this.sampleCount = 0;
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
