/* eslint-env browser */
/**
 * Page script. Makes `getUserMedia` return a stream that carries what `playIntoMicrophone` is given.
 * Chromium's file-backed input plays on a fixed schedule, so it cannot wait for the companion.
 */
let inputNode;

navigator.mediaDevices.getUserMedia = async () => {
  inputNode = new AudioContext().createMediaStreamDestination();
  return inputNode.stream;
};

window.playIntoMicrophone = async wavBytes => {
  const { context } = inputNode;
  const buffer = await context.decodeAudioData(wavBytes.buffer);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(inputNode);
  source.start();
  await new Promise(resolve => source.addEventListener('ended', resolve));
};
