export type SpeechFailure =
  'permissionDenied' | 'unavailable' | 'modelMissing' | 'interrupted' | 'noSpeech';

export interface SpeechListener {
  /** Receives everything heard so far in this recording. Later calls may revise earlier words. */
  onText: (text: string) => void;
  /** level is from 0 (silence) to 1. */
  onLevel: (level: number) => void;
  /** Called once, after the last onText. */
  onEnd: (failure: SpeechFailure | null) => void;
}

/** On-device speech recognition: no audio leaves the phone. */
export interface SpeechRecognizer {
  /** Asks for permission if needed. Resolves with null if recording can start. */
  requestAccess: () => Promise<SpeechFailure | null>;
  /** vocabulary lists phrases that the speaker is likely to use. Returns the function that stops. */
  startRecording: (vocabulary: string[], listener: SpeechListener) => () => void;
  openSystemSettings: () => void;
}
