import type { AudioClip } from '../../../contract/audio';
import { joinText } from '../../../contract/text';
import type { ClipPlayer } from '../ports';
import type { LineWriter } from '../transcript';
import { playToCompletion, type PlaybackPorts } from './clipPlayback';

interface QueuedClip {
  clip: AudioClip;
  /** Resolves with null if the clip cannot be decoded. */
  loadedPlayer: Promise<ClipPlayer | null>;
}

interface ActiveClip {
  clip: AudioClip;
  /** Unset while the clip is still loading. */
  playback?: { player: ClipPlayer; startedAtMs: number };
}

/** Estimates the words of `clip` that are complete after `playedMs`, at an even speaking rate. */
function estimatePlayedText(clip: AudioClip, playedMs: number): string {
  const words = clip.text.split(' ');
  const wordCount = Math.floor((words.length * playedMs) / clip.durationMs);
  return words.slice(0, wordCount).join(' ');
}

/** One companion utterance. It loads clips as they arrive and writes its line as they play. */
export class Reply {
  readonly intents = new Set<'slower' | 'goodbye'>();
  private state: 'buffering' | 'playing' | 'paused' | 'stopped' = 'buffering';
  private queue: QueuedClip[] = [];
  private activeClip: ActiveClip | null = null;
  private completedText = '';
  private hasAllClips = false;
  private isFinished = false;
  private lastClipEndMs = -Infinity;
  private volume = 1;
  private onFinished?: () => void;

  constructor(
    private readonly ports: PlaybackPorts,
    readonly line: LineWriter,
  ) {}

  hasStarted(): boolean {
    return this.onFinished !== undefined;
  }

  /** True once the last clip has played to its end. */
  hasFinished(): boolean {
    return this.isFinished && this.completedText !== '';
  }

  /** True if none of its clips could be played. */
  hasFailed(): boolean {
    return this.isFinished && this.completedText === '';
  }

  /** Zero while a clip is playing or queued. */
  getMsSinceAudible(): number {
    return this.hasQueuedClips()
      ? 0
      : this.ports.clock.getMonotonicMs() - this.lastClipEndMs;
  }

  /** True if the reply ends with a question, and at most `windowMs` of it is left to play. */
  isFinishingQuestion(windowMs: number): boolean {
    const clips = this.queue.map(({ clip }) => clip);
    const queuedMs = clips.reduce((total, clip) => total + clip.durationMs, 0);
    const endsWithQuestion = clips.at(-1)?.text.endsWith('?') ?? false;
    return (
      this.hasAllClips &&
      endsWithQuestion &&
      queuedMs - this.getClipPositionMs() <= windowMs
    );
  }

  hasQueuedClips(): boolean {
    return this.queue.length > 0;
  }

  getPlayedText(): string {
    const activeText = this.activeClip
      ? estimatePlayedText(this.activeClip.clip, this.getClipPositionMs())
      : '';
    return joinText(this.completedText, activeText);
  }

  addClip(clip: AudioClip): void {
    if (this.state !== 'stopped') {
      this.queue.push(this.loadClip(clip));
      void this.playNextClip();
    }
  }

  markLastClip(): void {
    this.hasAllClips = true;
    void this.playNextClip();
  }

  /** Drops the buffered clips of a failed attempt. */
  clearClips(): void {
    this.releasePlayers();
    this.queue = [];
  }

  startPlayback(onFinished: () => void): void {
    this.onFinished = onFinished;
    this.state = 'playing';
    void this.playNextClip();
  }

  /** Players are released, because a route change or a media reset invalidates them. */
  pausePlayback(): void {
    this.state = 'paused';
    this.line.updateLine({ text: this.completedText });
    this.releasePlayers();
  }

  /** Repeats the interrupted clip from its start. */
  resumePlayback(): void {
    this.releasePlayers();
    this.queue = this.queue.map(({ clip }) => this.loadClip(clip));
    this.state = 'playing';
    void this.playNextClip();
  }

  /** Cuts the line to the words that were played. `onFinished` is not called. */
  stopPlayback(): void {
    if (this.state === 'playing') {
      this.line.updateLine({ text: this.getPlayedText() });
    }
    this.state = 'stopped';
    this.clearClips();
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.activeClip?.playback?.player.setVolume(volume);
  }

  private getClipPositionMs(): number {
    const playback = this.activeClip?.playback;
    return playback
      ? this.ports.clock.getMonotonicMs() - playback.startedAtMs
      : 0;
  }

  private loadClip(clip: AudioClip): QueuedClip {
    const loadedPlayer = this.ports.speaker.loadClip(clip).catch(() => null);
    return { clip, loadedPlayer };
  }

  private endActiveClip(): void {
    if (this.activeClip?.playback) {
      this.activeClip.playback.player.release();
      this.lastClipEndMs = this.ports.clock.getMonotonicMs();
    }
    this.activeClip = null;
  }

  private releasePlayers(): void {
    this.endActiveClip();
    for (const { loadedPlayer } of this.queue) {
      void loadedPlayer.then(player => player?.release());
    }
  }

  private async playNextClip(): Promise<void> {
    if (this.state !== 'playing' || this.activeClip) {
      return;
    }
    const [next] = this.queue;
    if (!next) {
      if (this.hasAllClips) {
        this.isFinished = true;
        this.stopPlayback();
        this.onFinished?.();
      }
      return;
    }

    const activeClip: ActiveClip = { clip: next.clip };
    this.activeClip = activeClip;
    const wasPlayed = await this.playClip(activeClip, await next.loadedPlayer);
    if (this.activeClip !== activeClip) {
      return;
    }
    if (wasPlayed) {
      this.completedText = joinText(this.completedText, next.clip.text);
    }
    this.endActiveClip();
    this.queue.shift();
    await this.playNextClip();
  }

  private async playClip(
    activeClip: ActiveClip,
    player: ClipPlayer | null,
  ): Promise<boolean> {
    if (!player || this.activeClip !== activeClip) {
      return false;
    }
    const { clip } = activeClip;
    const startedAtMs = this.ports.clock.getMonotonicMs();
    activeClip.playback = { player, startedAtMs };
    player.setVolume(this.volume);
    // Playback starts first, because a line change renders the screen.
    const wasPlayed = playToCompletion(this.ports, player, clip.durationMs);
    this.line.updateLine({ text: joinText(this.completedText, clip.text) });
    return wasPlayed;
  }
}
