import type {
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
} from '@poker-journal/mobile/services/speechRecognizer.ts';

export const SAMPLE_UTTERANCE =
  'Played at River Club, two-five, bought in five hundred, up three hundred.';
export const WORD_INTERVAL_MS = 150;

const DEFAULT_UTTERANCES = [SAMPLE_UTTERANCE, 'Got a bit tilted near the end.'];
const LOUDEST_WORD_LENGTH = 8;

/** Each recording hears the next of utterances: word by word, and the remainder when it stops. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  accessFailure: SpeechFailure | null = null;
  vocabulary: string[] = [];
  hasOpenedSystemSettings = false;
  private readonly utterances: readonly string[];
  private recordingCount = 0;
  private recording: { listener: SpeechListener; timer: ReturnType<typeof setInterval> } | null =
    null;

  constructor(utterances: readonly string[] = DEFAULT_UTTERANCES) {
    this.utterances = utterances;
  }

  get isRecording(): boolean {
    return this.recording !== null;
  }

  async requestAccess(): Promise<SpeechFailure | null> {
    return this.accessFailure;
  }

  startRecording(vocabulary: string[], listener: SpeechListener): () => void {
    const utterance = this.utterances[this.recordingCount % this.utterances.length] ?? '';
    const words = utterance.split(' ');
    let wordCount = 0;
    const timer = setInterval(() => {
      listener.onLevel(Math.min((words[wordCount]?.length ?? 0) / LOUDEST_WORD_LENGTH, 1));
      wordCount += 1;
      if (wordCount <= words.length) listener.onText(words.slice(0, wordCount).join(' '));
    }, WORD_INTERVAL_MS);

    this.vocabulary = vocabulary;
    this.recordingCount += 1;
    this.recording = { listener, timer };
    return () => {
      this.recording?.listener.onText(utterance);
      this.endRecording(null);
    };
  }

  /** Ends the recording as the platform does, for example on an incoming call. */
  endRecording(failure: SpeechFailure | null): void {
    if (this.recording === null) return;
    const { listener, timer } = this.recording;
    clearInterval(timer);
    this.recording = null;
    listener.onEnd(failure);
  }

  openSystemSettings(): void {
    this.hasOpenedSystemSettings = true;
  }
}
