import {
  FRAME_MS,
  FRAME_SAMPLE_COUNT,
} from '../../../app/engine/hearing/frames';
import { SpeechDetector } from '../../../app/engine/hearing/speechDetector';

const repeatFrames = (frameCount, probability) =>
  Array(frameCount).fill(probability);
const SILENCE = repeatFrames(60, 0);
const WORD = repeatFrames(10, 1);

/** Each frame is filled with its index, so a segment shows which frames it holds. */
function detectEvents(probabilities, detector = new SpeechDetector()) {
  return probabilities.flatMap(
    (probability, index) =>
      detector.processFrame(
        new Int16Array(FRAME_SAMPLE_COUNT).fill(index),
        probability,
      ) ?? [],
  );
}

const detectEventTypes = probabilities =>
  detectEvents(probabilities).map(event => event.type);

const countStarts = probabilities =>
  detectEventTypes(probabilities).filter(type => type === 'speechStarted')
    .length;

test('160 ms of confident speech starts a segment', () => {
  expect(countStarts(repeatFrames(5, 0.95))).toBe(1);
});

test('a short sound of middling probability starts no segment', () => {
  expect(countStarts(repeatFrames(7, 0.7))).toBe(0);
});

test('sustained speech of middling probability starts a segment', () => {
  expect(countStarts(repeatFrames(15, 0.7))).toBe(1);
});

test('two confident frames start no segment after a long silence', () => {
  expect(countStarts([...WORD, ...SILENCE, 1, 1])).toBe(1);
});

test('two confident frames start a segment just after a pause', () => {
  expect(countStarts([...WORD, ...repeatFrames(20, 0), 1, 1])).toBe(2);
});

test('a gap between words is not a pause', () => {
  expect(detectEventTypes([...WORD, 0, 0, ...WORD, ...SILENCE])).toEqual([
    'speechStarted',
    'speechPaused',
  ]);
});

test('a segment includes at least 300 ms before the onset', () => {
  const [, pause] = detectEvents([...SILENCE, ...WORD, ...SILENCE]);

  expect((SILENCE.length - pause.samples[0]) * FRAME_MS).toBeGreaterThanOrEqual(
    300,
  );
});

test('a pause of under a second is kept whole', () => {
  const [, first, , second] = detectEvents([
    ...WORD,
    ...repeatFrames(28, 0),
    ...WORD,
    ...SILENCE,
  ]);

  expect(second.samples[0]).toBe(first.samples.at(-1) + 1);
});

test('a pause reports the silence at the end of its segment', () => {
  const [, pause] = detectEvents([...WORD, ...SILENCE]);
  const frameCount = pause.samples.length / FRAME_SAMPLE_COUNT;

  expect(pause.silenceMs).toBe((frameCount - WORD.length) * FRAME_MS);
});

test('long speech is cut at a gap, with no frame lost or repeated', () => {
  const [, first, second] = detectEvents([
    ...repeatFrames(250, 1),
    0,
    ...WORD,
    ...SILENCE,
  ]);

  expect(first.type).toBe('speechContinued');
  expect(second.samples[0]).toBe(first.samples.at(-1) + 1);
});

test('flushing ends an open segment', () => {
  const detector = new SpeechDetector();
  detectEvents(WORD, detector);

  expect(detector.flushSegment()).toMatchObject({
    type: 'speechPaused',
    silenceMs: 0,
  });
});
