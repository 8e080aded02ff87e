/* eslint-env browser */
/** Page script. Appends the source file of each clip that finishes playing to `playedClips`. */
window.playedClips = [];

const filesByBuffer = new WeakMap();

const { decodeAudioData } = AudioContext.prototype;
AudioContext.prototype.decodeAudioData = async function (file) {
  // Decoding detaches `file`.
  const fileCopy = new Uint8Array(file.slice());
  const buffer = await decodeAudioData.call(this, file);
  filesByBuffer.set(buffer, fileCopy);
  return buffer;
};

const audibleNodes = new WeakSet();

const { connect } = AudioNode.prototype;
AudioNode.prototype.connect = function (target) {
  if (target === this.context.destination) {
    audibleNodes.add(this);
  } else if (audibleNodes.has(target) && target.gain.value > 0) {
    this.addEventListener('ended', () =>
      window.playedClips.push(filesByBuffer.get(this.buffer)),
    );
  }
  return connect.call(this, target);
};
